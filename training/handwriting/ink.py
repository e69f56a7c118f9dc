"""How presses, copiers and pens put ink on paper. Ink is a plane from 0, bare, to 1."""

from random import choices, random, uniform

import cv2
import numpy as np

from grain import blurred, maybe, noise

# How often the student, a second writer and the teacher use black, pencil, blue and red.
PEN_SHARES = [(62, 22, 14, 2), (30, 20, 25, 25), (6, 2, 4, 88)]


def worn(ink: np.ndarray) -> np.ndarray:
    """Spreads or starves ink and roughens its edges, as a press or a nib does."""
    soft = blurred(ink, uniform(0.6, 1.1), 0.2) * (1 + noise(len(ink), uniform(2, 4)) * uniform(0, 0.25))
    gain = uniform(1, 2.8)
    return ((soft - uniform(0.02, 0.17) * gain**0.5) * gain).clip(0, 1)


def photocopied(ink: np.ndarray, hardest: float) -> np.ndarray:
    """A copy of a copy: blotted, ragged, without its hairlines, and black or white."""
    side, soft = len(ink), blurred(ink, uniform(0.6, 1.45), 0.3)
    level = cv2.dilate(soft, np.ones((15, 15)))
    soft *= 1 + noise(side, uniform(2.5, 5)) * uniform(0.05, 0.3) + noise(side, 150) * 0.08
    hard = ((soft / (level + 0.08) - uniform(0.28, hardest)) * 6 + 0.5).clip(0, 1)
    return hard * np.minimum(level * 2.2, 1)


def printed(ink: np.ndarray) -> np.ndarray:
    kind = random()
    return photocopied(ink, 0.6) if kind < 0.17 else worn(ink) if kind < 0.48 else ink


def written(ink: np.ndarray) -> np.ndarray:
    """Writing is ragged at times too, so that raggedness does not mean print."""
    kind = random()
    return photocopied(ink, 0.45) if kind < 0.08 else worn(ink) if kind < 0.35 else ink


def pen_colour(kind: str) -> list[float]:
    if kind == "blue":
        lightness = uniform(0.4, 1.25)
        return [uniform(*span) * lightness for span in ((0.04, 0.25), (0.06, 0.3), (0.3, 0.8))]
    if kind == "red":
        green = uniform(0.06, 0.5)
        return [uniform(0.58, 0.98), green, green + uniform(-0.06, 0.12)]
    grey = uniform(0.2, 0.74) if kind == "pencil" else maybe(0.6, 0, 0.28)
    return [grey + uniform(0, 0.03) for _ in range(3)]


def through_pen(ink: np.ndarray, shares: tuple[int, ...]) -> np.ndarray:
    """The red, green and blue light that one writer's strokes let through."""
    kind, side = choices(["black", "pencil", "blue", "red"], shares)[0], len(ink)
    graininess = uniform(0.05, 0.3) if kind == "pencil" else maybe(0.55, 0.03, 0.2)
    grain = noise(side, uniform(1.3, 2.8)) * graininess
    ink = (ink * (1 + noise(side, 12) * maybe(0.6, 0, 0.18) + grain)).clip(0, 1)
    return cv2.merge([1 - ink * (1 - light) for light in pen_colour(kind)])
