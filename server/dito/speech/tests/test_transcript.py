import pytest

from dito.speech.transcript import Alternative, build_transcript


@pytest.mark.parametrize(
    ("spoken", "expected"),
    [
        ("send Alex a hundred and five dollars", "Send Alex 105 dollars"),
        ("one thousand twenty", "1020"),
        ("thirteen dollars forty five", "13 dollars 45"),
        ("twelve point fifty euros", "12.50 euros"),
        ("twelve point oh five", "12.05"),
        ("send two k u s d", "Send 2k USD"),
        ("the second one", "The 2nd one"),
        ("i owe Sam one dollar", "I owe Sam 1 dollar"),
        ("on the first of every month until june", "On the 1st of every month until June"),
        ("pix ten reais to Ana at example dot com", "Pix 10 reais to ana@example.com"),
        ("Ana dot Silva at gmail dot com dot b r", "ana.silva@gmail.com.br"),
        ("key one two three four five six seven", "Key 1234567"),
        ("pay Sam sixty to dollars", "Pay Sam 62 dollars"),
        ("convert sixty to dollars", "Convert 60 to dollars"),
        ("move fifty yen to savings", "Move 50 into savings"),
    ],
)
def test_writes_words_as_they_are_typed(spoken, expected):
    assert build_transcript(spoken.split()).text == expected


def test_alternative_names_the_whole_amount():
    transcript = build_transcript(["send", "one", "hundred", "fifteen", "euros"])

    assert transcript.alternatives == [Alternative("Send 150 euros", "150")]


@pytest.mark.parametrize("spoken", ["fifty two", "twenty", "twelve", "what's my balance"])
def test_offers_no_alternative_without_a_confusable_number(spoken):
    assert build_transcript(spoken.split()).alternatives == []
