"""What is printed and written. Both draw on the same wording, so that content gives nothing away."""

from random import choice, choices, randint, random, randrange, uniform

from library import LIBRARY

# Plain text, ("frac", top, bottom), ("sup", text) or ("root", text).
Token = str | tuple[str, ...]
UNITS = ["cm", "m", "kg", "%", "N", "V", "s", "J", "mol", "g", "°", "km/h"]


def number() -> str:
    decimal = f"{uniform(0, 40):.{randint(1, 2)}f}"
    round_number = randint(1, 90) * 10 ** randint(1, 3)
    return str(choice([randint(0, 9), randint(1, 30), randint(10, 999), decimal, round_number]))


def words(language: str, length: int) -> str:
    if language == "en":
        at = randrange(len(LIBRARY.english) - 20)
        return " ".join(LIBRARY.english[at : at + (length + 1) // 2]) + " "
    if language == "ko":
        return "".join(choices(LIBRARY.hangul, k=min(length, randint(2, 5)))) + " "
    return "".join(choices(LIBRARY.chinese, k=length))


def fraction() -> Token:
    def part() -> str:
        return str(choices([randint(1, 9), randint(10, 60), choice(["x", "a", "b", "x+1"])], [4, 3, 1])[0])

    return ("frac", part(), part())


def term() -> list[Token]:
    others: list[list[Token]] = [
        [choice("xxxyabcnmtkπABCSFvR")],
        [str(randint(2, 9)), choice("xya")],
        [choice("fgP"), "(", choice("x12a"), ")"],
        ["(", number(), choice("+-×"), number(), ")"],
        [number(), choice(UNITS)],
        [choice(["sin", "cos", "log", "lim", "AB", "CD", "NaCl", "CO"]), choice("x2A")],
        [("root", choice([str(randint(2, 30)), "x"]))],
    ]
    tokens: list[Token] = [number()] if random() < 0.55 else choice(others)
    return [*tokens, ("sup", choice("2223nijk"))] if random() < 0.1 else tokens


def formula(terms: int) -> list[Token]:
    tokens: list[Token] = ["="] if random() < 0.2 else []
    fractions = choice([0, 0.1, 0.7])
    for index in range(terms):
        tokens += [fraction()] if random() < fractions else term()
        tokens += [choice("++--××÷÷====<>:≈")] * (index < terms - 1)
    return tokens


def code() -> str:
    name, other = words("en", 1).strip(" ,.?'").lower(), choice("ijknxa")
    return choice([
        f"for (int {other} = 0; {other} < {name}.length; {other}++) {{", f"{name}[{other}][j] = {number()};",
        f"public static void {name}(int[] {other}) {{", f"if ({other} == {number()}) return {name};", "}",
    ])  # fmt: skip


def answer(language: str) -> list[Token]:
    kind = random()
    if kind < 0.62:
        return [choice([number(), number(), choice("ABCD"), choice("ABCD"), choice("ABCDEFT×√<>=")])]
    return formula(1) if kind < 0.73 else [words(language, randint(1, 4))]


def sentence(language: str) -> list[Token]:
    tokens: list[Token] = []
    for _ in range(randint(1, 5)):
        stop = "。" if language == "zh" else "."
        tokens += [words(language, randint(2, 7)), choice([number(), stop, ":", ",", "(", ")", " "])]
    return tokens
