from decimal import Decimal

from babel.numbers import format_decimal

from dito.accounts.models import User
from dito.assistant.dialogue.money import MAX_AMOUNT
from dito.assistant.dialogue.state import AmountRow, Link, Reply, ReplyKind, Wallet
from dito.assistant.dialogue.wording import format_currency_name, format_on_day
from dito.assistant.language.questions import Question
from dito.core.currencies import Currency, get_decimal_count
from dito.core.money import format_money
from dito.fx.conversion import CurrencyPair
from dito.fx.selectors import get_current_rates
from dito.savings.interest import format_rate
from dito.savings.selectors import get_savings

RATE_FORMAT = "@#####"
SAMPLE_AMOUNT = Decimal(100)


def answer_exchange_rate(user: User, question: Question, wallet: Wallet) -> Reply:
    rates = get_current_rates()
    codes = list(dict.fromkeys(currency.code for currency in question.currencies))
    if len(codes) < 2 and user.display_currency not in codes:
        codes.append(user.display_currency)
    if missing := [code for code in codes if code not in rates]:
        text = f"Dito has no rate for {format_currency_name(missing[0])}."
        return Reply(ReplyKind.ANSWER, text, link=Link("Open Exchange", "/exchange"))

    source = codes[0]
    stated_value = question.amount.value if question.amount else None
    value = stated_value if stated_value and stated_value <= MAX_AMOUNT else SAMPLE_AMOUNT
    amount_minor = int(value.scaleb(get_decimal_count(source)))
    targets = codes[1:] or [code for code in Currency.values if code in rates and code != source]
    pairs = [CurrencyPair(rates[source], rates[target]) for target in targets]
    rows = tuple(_create_rate_row(pair, amount_minor) for pair in pairs)
    amount = format_money(amount_minor, source)
    if len(pairs) != 1:
        text = f"Here’s what {amount} buys right now, before fees."
        return Reply(ReplyKind.ANSWER, text, rows=rows, link=Link("Open Exchange", "/exchange"))
    conversion = pairs[0].calculate_conversion(amount_minor, "from")
    text = (
        f"{rows[0].detail}. {amount} buys {format_money(conversion.to_amount_minor, targets[0])}, "
        f"and the fee is {format_money(conversion.fee_minor, source)}."
    )
    link = Link("Open Exchange", f"/exchange?from={source}&to={targets[0]}")
    return Reply(ReplyKind.ANSWER, text, rows=rows, link=link)


def _create_rate_row(pair: CurrencyPair, amount_minor: int) -> AmountRow:
    source, target = pair.source.currency, pair.target.currency
    return AmountRow(
        label=Currency(target).label,
        detail=f"1 {source} = {format_decimal(pair.rate, RATE_FORMAT, locale='en')} {target}",
        amount_minor=pair.calculate_conversion(amount_minor, "from").to_amount_minor,
        currency=target,
        link=f"/exchange?from={source}&to={target}",
    )


def answer_savings_rate(user: User, question: Question, wallet: Wallet) -> Reply:
    savings, today = get_savings(user=user), wallet.parsing.today
    sentences = [
        f"Savings pays {format_rate(savings.current_rate_bps)} a year. The rate is variable."
    ]
    if change := savings.rate_change:
        day = format_on_day(change.effective_date, today=today)
        sentences.append(f"It changes to {format_rate(change.rate_bps)} {day}.")
    rows: tuple[AmountRow, ...] = ()
    if savings.balance_minor or savings.earned_minor or savings.accrued_minor:
        earned, accrued = (
            format_money(amount_minor, Currency.USD)
            for amount_minor in (savings.earned_minor, savings.accrued_minor)
        )
        sentences.append(f"You’ve been paid {earned} in interest, and {accrued} has accrued since.")
        credit_day = f"Paid {format_on_day(savings.next_credit_date, today=today)}"
        rows = (
            AmountRow("Savings", savings.balance_minor, Currency.USD, link="/savings"),
            AmountRow("Interest accrued", savings.accrued_minor, Currency.USD, credit_day),
            AmountRow("Interest paid", savings.earned_minor, Currency.USD),
        )
    elif savings.ineligibility:
        sentences.append(savings.ineligibility.message)
    link = Link("Open Savings", "/savings")
    return Reply(ReplyKind.ANSWER, " ".join(sentences), rows=rows, link=link)
