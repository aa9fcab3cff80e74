from dito.accounts.models import User
from dito.assistant.dialogue.state import AmountRow, Link, Reply, ReplyKind, Wallet
from dito.assistant.dialogue.wording import format_currency_name, join_words
from dito.assistant.language.currencies import DOLLAR_CODES
from dito.assistant.language.questions import Question
from dito.core.currencies import Currency
from dito.core.money import format_money
from dito.home.selectors import get_balance_summary
from dito.ledger.models import Account
from dito.ledger.selectors import get_balance_minor
from dito.payments.limits import get_limits


def answer_balance(user: User, question: Question, wallet: Wallet) -> Reply:
    savings_minor = get_balance_minor(
        user_id=user.id, currency=Currency.USD, account=Account.SAVINGS
    )
    savings_row = AmountRow("Savings", savings_minor, Currency.USD, link="/savings")
    if question.is_about_savings:
        text = f"You have {format_money(savings_minor, Currency.USD)} in savings."
        return Reply(
            ReplyKind.ANSWER, text, rows=(savings_row,), link=Link("Open Savings", "/savings")
        )
    if question.currencies:
        return _answer_currency_balances(question, wallet)

    rows = [_create_balance_row(currency, wallet) for currency in wallet.balances_minor]
    if not rows and not savings_minor:
        text = f"Your balance is {format_money(0, user.display_currency)}."
        return Reply(ReplyKind.ANSWER, text, link=Link("Add funds", "/add-funds"))
    amounts = [format_money(row.amount_minor, row.currency) for row in rows]
    if savings_minor:
        rows.append(savings_row)
        amounts.append(f"{format_money(savings_minor, Currency.USD)} in savings")
    text = f"You have {join_words(amounts)}."
    total = get_balance_summary(user=user)["total"] if len(rows) > 1 else None
    if total is not None:
        text += f" That’s {format_money(total['amount_minor'], total['currency'])} in total."
    return Reply(ReplyKind.ANSWER, text, rows=tuple(rows), link=Link("Open Home", "/"))


def answer_limits(user: User, question: Question, wallet: Wallet) -> Reply:
    limits = get_limits(user=user)
    rows = (
        AmountRow("Left today", limits.remaining_usd_minor, Currency.USD),
        AmountRow("Daily limit", limits.daily_limit_usd_minor, Currency.USD),
        AmountRow("Limit per payment", limits.transaction_limit_usd_minor, Currency.USD),
    )
    text = (
        f"You have {format_money(limits.remaining_usd_minor, Currency.USD)} left of your daily "
        f"limit, in any currency. It resets at {limits.resets_at.astimezone(user.zone_info):%H:%M}."
    )
    return Reply(ReplyKind.ANSWER, text, rows=rows, link=Link("Send money", "/send"))


def _answer_currency_balances(question: Question, wallet: Wallet) -> Reply:
    held_dollars = [code for code in DOLLAR_CODES if code in wallet.balances_minor]
    codes = [
        code
        for currency in question.currencies
        for code in (held_dollars if currency.is_generic and held_dollars else [currency.code])
    ]
    if unsupported := [code for code in codes if code not in Currency.values]:
        return Reply(ReplyKind.ANSWER, f"Dito doesn’t hold {format_currency_name(unsupported[0])}.")
    rows = tuple(_create_balance_row(code, wallet) for code in dict.fromkeys(codes))
    amounts = join_words(format_money(row.amount_minor, row.currency) for row in rows)
    link = Link(f"Open {format_currency_name(codes[0])}", f"/currency/{codes[0]}")
    return Reply(ReplyKind.ANSWER, f"You have {amounts}.", rows=rows, link=link)


def _create_balance_row(currency: str, wallet: Wallet) -> AmountRow:
    amount_minor = wallet.balances_minor.get(currency, 0)
    return AmountRow(Currency(currency).label, amount_minor, currency, link=f"/currency/{currency}")
