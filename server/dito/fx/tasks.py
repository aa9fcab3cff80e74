from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from dito.fx.models import Quote

# Until it is purged, a late confirmation gets "quote_expired" rather than "not_found".
EXPIRED_QUOTE_RETENTION = timedelta(hours=1)


@shared_task
def purge_unused_quotes() -> None:
    cutoff = timezone.now() - EXPIRED_QUOTE_RETENTION
    Quote.objects.filter(is_used=False, expires_at__lt=cutoff).delete()
