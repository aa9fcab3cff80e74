from dataclasses import dataclass

from dev.factories import create_sample_contact, create_sample_user
from dev.seed.clock import set_clock_back
from dito.accounts.models import KycStatus, User
from dito.contacts.models import Contact

ESTABLISHED_EMAIL = "sam@example.com"
NEW_EMAIL = "new@example.com"
STAFF_EMAIL = "staff@example.com"
STAFF_PASSWORD = "dito-console"
HISTORY_DAY_COUNT = 130

# Handle: (the established user's nickname for them, legal name).
FRIENDS = {
    "alex": ("Alex", "Alex Silva"),
    "maria": ("Maria", "Maria Gonçalves"),
    "ana": ("Ana", "Ana Ribeiro"),
    "mom": ("Mom", "Helen Taylor"),
    "kenji": ("Kenji", "Kenji Mori"),
}


@dataclass(frozen=True)
class People:
    """The established user. Each mapping is keyed by a friend's handle."""

    user: User
    friends: dict[str, User]
    contacts: dict[str, Contact]
    reverse_contacts: dict[str, Contact]


def create_people() -> People:
    create_sample_user(email=NEW_EMAIL, handle="newuser", kyc_status=KycStatus.NONE)
    User.objects.create_superuser(STAFF_EMAIL, STAFF_PASSWORD)
    with set_clock_back(days=HISTORY_DAY_COUNT):
        user = create_sample_user(name="Sam Taylor", email=ESTABLISHED_EMAIL, handle="sam")
        people = People(user, {}, {}, {})
        for handle, (nickname, legal_name) in FRIENDS.items():
            friend = people.friends[handle] = create_sample_user(
                name=legal_name,
                email=f"{handle}@example.com",
                handle=handle,
                balances={"USD": 2_000_00, "EUR": 800_00, "BRL": 3_000_00},
            )
            people.contacts[handle] = create_sample_contact(
                owner=user, name=nickname, counterparty=friend
            )
            people.reverse_contacts[handle] = create_sample_contact(
                owner=friend, name="Sam", counterparty=user
            )
        Contact.objects.create(owner=user, name="Jordan", email="jordan@example.com")
    return people
