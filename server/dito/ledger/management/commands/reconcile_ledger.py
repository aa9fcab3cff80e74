from typing import Any

from django.core.management import BaseCommand, CommandError

from dito.ledger.reconciliation import find_mismatches


class Command(BaseCommand):
    help = "Check the ledger's invariants and exit with a non-zero status on a mismatch."

    def handle(self, *args: Any, **options: Any) -> None:
        mismatches = find_mismatches()
        for mismatch in mismatches:
            self.stderr.write(mismatch)
        if mismatches:
            raise CommandError(f"ledger does not reconcile: mismatch_count={len(mismatches)}")
        self.stdout.write("The ledger reconciles.")
