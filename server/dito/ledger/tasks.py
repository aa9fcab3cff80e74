import logging

from celery import shared_task

from dito.ledger.reconciliation import find_mismatches

logger = logging.getLogger(__name__)


@shared_task
def reconcile_ledger() -> None:
    mismatches = find_mismatches()
    for mismatch in mismatches:
        logger.critical("ledger mismatch: %s", mismatch)
    logger.info("ledger reconciliation finished: mismatch_count=%d", len(mismatches))
