from django.dispatch import Signal

# Sent with `contact`, inside the transaction that sets its counterparty.
contact_linked = Signal()
