import json
from typing import Any

import segno
from django.core.management.base import BaseCommand

from dev.pix.samples import SAMPLE_DIRECTORY, SAMPLE_PAYLOADS


class Command(BaseCommand):
    help = "Write a QR image of each sample Pix payload, and payloads.json with their texts."

    def handle(self, *args: Any, **options: Any) -> None:
        SAMPLE_DIRECTORY.mkdir(exist_ok=True)
        for name, payload in SAMPLE_PAYLOADS.items():
            segno.make_qr(payload, error="M").save(str(SAMPLE_DIRECTORY / f"{name}.png"), scale=8)
        index = json.dumps(SAMPLE_PAYLOADS, indent=2)
        (SAMPLE_DIRECTORY / "payloads.json").write_text(f"{index}\n")
