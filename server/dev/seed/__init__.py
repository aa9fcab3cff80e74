"""Sample data. History is made by the real services, with the clock set back."""

from django.db import transaction

from dev.factories import create_sample_rates
from dev.seed.identity import seed_cards, seed_review_queue
from dev.seed.people import ESTABLISHED_EMAIL, create_people
from dev.seed.pix import seed_pix_history
from dev.seed.recurring import seed_schedules
from dev.seed.savings import seed_savings
from dev.seed.tabs import seed_tabs
from dev.seed.wallet import seed_wallet_history
from dito.accounts.models import User


def seed_reference_data() -> None:
    create_sample_rates()


@transaction.atomic
def seed_sample_users() -> None:
    if User.objects.filter(email=ESTABLISHED_EMAIL).exists():
        return
    people = create_people()
    seed_cards(people)
    seed_review_queue()
    seed_wallet_history(people)
    seed_pix_history(people)
    seed_tabs(people)
    seed_schedules(people)
    seed_savings(people)
