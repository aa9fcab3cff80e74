from django.dispatch import Signal

# Sent with `user`, inside the transaction that verifies the account.
user_verified = Signal()
