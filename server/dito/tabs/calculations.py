"""The arithmetic of shares and settlements, in integer minor units."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID


class Transfer(NamedTuple):
    debtor_id: UUID
    creditor_id: UUID
    amount_minor: int


def calculate_shares(*, total_minor: int, weights: Sequence[int]) -> list[int]:
    """Divide pro rata, rounding down. The remainder goes one each to the first non-zero weights."""
    weight_sum = sum(weights)
    if weight_sum <= 0:
        raise ValueError(f"weights must have a positive sum: weights={weights}")
    shares = [total_minor * weight // weight_sum for weight in weights]
    remainder_minor = total_minor - sum(shares)
    weighted_indexes = [index for index, weight in enumerate(weights) if weight]
    for index in weighted_indexes[:remainder_minor]:
        shares[index] += 1
    return shares


def calculate_settlement_plan(nets: Mapping[UUID, int]) -> list[Transfer]:
    """Match the largest debtor to the largest creditor until `nets` are zero.

    A tie goes to the first key of `nets`.
    """
    if sum(nets.values()) != 0:
        raise ValueError(f"nets must sum to zero: sum_minor={sum(nets.values())}")
    remaining = dict(nets)
    transfers = []
    while any(remaining.values()):
        debtor_id = min(remaining, key=remaining.__getitem__)
        creditor_id = max(remaining, key=remaining.__getitem__)
        amount_minor = min(-remaining[debtor_id], remaining[creditor_id])
        transfer = Transfer(debtor_id, creditor_id, amount_minor)
        remaining = apply_transfer(remaining, transfer)
        transfers.append(transfer)
    return transfers


def is_transfer_supported(nets: Mapping[UUID, int], transfer: Transfer) -> bool:
    """Whether the debtor owes, and the creditor is owed, at least the transfer's amount."""
    return transfer.amount_minor <= min(-nets[transfer.debtor_id], nets[transfer.creditor_id])


def apply_transfer(nets: Mapping[UUID, int], transfer: Transfer) -> dict[UUID, int]:
    return {
        **nets,
        transfer.debtor_id: nets[transfer.debtor_id] + transfer.amount_minor,
        transfer.creditor_id: nets[transfer.creditor_id] - transfer.amount_minor,
    }
