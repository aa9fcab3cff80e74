"""The replies that need none of the user's data."""

from dito.assistant.dialogue.state import Instruction, Link, Option, Reply, ReplyKind, SlotName
from dito.assistant.dialogue.wording import join_words
from dito.assistant.language.conversation import Screen
from dito.assistant.language.intents import Action
from dito.assistant.language.topics import Topic

CAPABILITIES = (
    "I can send, request, split and exchange money, set up recurring transfers, pay by Pix, "
    "move savings, and answer questions about your balances and activity."
)
EXAMPLE_OPTIONS = (
    Option("Send money", "Send money"),
    Option("My balances", "What’s my balance?"),
    Option("Recent activity", "Show my recent transactions"),
)

UNSUPPORTED = Reply(
    ReplyKind.UNSUPPORTED, f"I can’t help with that. {CAPABILITIES}", options=EXAMPLE_OPTIONS
)
NOT_AN_INSTRUCTION = Reply(
    ReplyKind.UNSUPPORTED,
    f"I didn’t read that as an instruction, so I haven’t prepared anything. {CAPABILITIES}",
    options=EXAMPLE_OPTIONS,
)
PROPOSAL_UNCHANGED = Reply(
    ReplyKind.UNSUPPORTED,
    "I didn’t follow that, so the card above hasn’t changed. "
    "You can give me a new amount, currency or person, or say “never mind”.",
)
TOO_LONG = Reply(ReplyKind.UNSUPPORTED, "That’s a lot at once. Try one or two short sentences.")
GREETING = Reply(ReplyKind.ANSWER, f"Hi! {CAPABILITIES}", options=EXAMPLE_OPTIONS)
THANKS = Reply(ReplyKind.ANSWER, "You’re welcome.")
CANCELLED = Reply(ReplyKind.ANSWER, "Okay, I’ve cancelled that. No money moved.")
NOTHING_PREPARED = Reply(ReplyKind.ANSWER, "Okay. I haven’t prepared anything.")
NOTHING_TO_CANCEL = Reply(
    ReplyKind.ANSWER,
    "There’s nothing waiting here to cancel. A payment you already confirmed is in Activity.",
    link=Link("Open Activity", "/activity"),
)
CONFIRM_ON_CARD = Reply(
    ReplyKind.ANSWER, "Tap Confirm on the card to review it. I never move money from a message."
)
NOTHING_TO_CONFIRM = Reply(
    ReplyKind.ANSWER, "There’s nothing waiting for you to confirm.", options=EXAMPLE_OPTIONS
)
OTHER_ACCOUNT = Reply(
    ReplyKind.UNSUPPORTED,
    "I can only move money between your US dollar balance and your Dito savings. "
    "For a bank card, use Add funds or Withdraw.",
    link=Link("Open Savings", "/savings"),
)
UNEQUAL_SPLIT = Reply(
    ReplyKind.UNSUPPORTED,
    "I prepare equal splits of a total that you paid. "
    "For exact amounts, shares or another payer, use Add expense.",
    link=Link("Add expense", "/add-expense"),
)

SCREENS = {
    Screen.ADD_FUNDS: ("You can add funds from a card.", "Add funds", "/add-funds"),
    Screen.WITHDRAW: ("You can withdraw to a linked card.", "Withdraw", "/withdraw"),
    Screen.NEW_CONTACT: ("You’ll need their handle or email.", "Add a contact", "/contacts/new"),
    Screen.CONTACTS: ("Here are your contacts.", "Open Contacts", "/contacts"),
    Screen.TABS: ("You can start and manage tabs in Tabs.", "Open Tabs", "/tabs"),
    Screen.RECURRING: (
        "I haven’t stopped or changed anything. You can pause or delete a recurring transfer here.",
        "Open Recurring",
        "/recurring",
    ),
    Screen.REQUESTS: ("You can pay or decline requests in Activity.", "Open Activity", "/activity"),
    Screen.PIX: (
        "You can scan a code in Pay in Brazil, or paste it here.",
        "Pay in Brazil",
        "/pix",
    ),
    Screen.SAVINGS: ("Your rate and the terms are in Savings.", "Open Savings", "/savings"),
    Screen.FEES: (
        "Sending in one currency is free. A conversion has a fee, shown before you confirm.",
        "Get a quote",
        "/exchange",
    ),
    Screen.PROFILE: ("You’ll find that in your profile.", "Open Profile", "/profile"),
}
ACTION_DESCRIPTIONS = {
    Action.SEND: "send {amount} to {names}",
    Action.REQUEST: "ask {names} for {amount}",
    Action.SPLIT: "split {amount}",
    Action.SETTLE: "settle up",
    Action.EXCHANGE: "exchange {amount}",
    Action.RECURRING: "start a recurring transfer of {amount} to {names}",
    Action.PIX: "make a Pix payment",
    Action.SAVINGS_IN: "move {amount} into savings",
    Action.SAVINGS_OUT: "take {amount} out of savings",
}


def create_confirmation_reply(instruction: Instruction) -> Reply:
    description = ACTION_DESCRIPTIONS[instruction.action].format(
        amount=instruction.format_amount(),
        names=join_words(recipient.name for recipient in instruction.recipients),
    )
    return Reply(
        ReplyKind.CLARIFICATION,
        f"Just to check: do you want to {description}?",
        options=(Option("Yes", "yes"), Option("No", "no")),
        pending_slot=SlotName.ACTION,
    )


def create_order_reply(command_count: int, options: tuple[Option, ...]) -> Reply:
    text = f"That’s {command_count} payments, and I prepare one at a time. Which comes first?"
    return Reply(ReplyKind.CLARIFICATION, text, options=options, pending_slot=SlotName.ACTION)


def create_navigation_reply(screen: Screen) -> Reply:
    text, label, path = SCREENS[screen]
    return Reply(ReplyKind.ANSWER, text, topic=Topic.NAVIGATION, link=Link(label, path))
