import json

from dev.pix.samples import SAMPLE_DIRECTORY, SAMPLE_PAYLOADS


def test_generated_samples_are_current():
    assert json.loads((SAMPLE_DIRECTORY / "payloads.json").read_text()) == SAMPLE_PAYLOADS
