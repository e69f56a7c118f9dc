"""How one person writes."""

from dataclasses import dataclass, replace
from random import choice, gauss, random, uniform


@dataclass
class Style:
    size: float
    pen_width: float
    jitter: float
    slant: float
    rise: float
    aspect: float
    gap: float
    smoothing: float
    # The chance that the pen drags from one stroke to the next.
    joining: float
    # How far Chinese strokes are spread over their square, curves straightened, and uprights plumbed.
    squareness: float
    stiffness: float
    plumb: float
    # How much pressure changes the pen's width.
    swell: float
    air_around_signs: float
    # The height of digits and letters beside Chinese.
    figure_height: float


def ordinary_style(em: float) -> Style:
    size = em * choice([uniform(0.7, 1.05), uniform(0.8, 1.3), uniform(1, 1.8)])
    return Style(
        size=size,
        pen_width=max(1.6, min(size * 0.135, em * choice([uniform(0.035, 0.08), uniform(0.06, 0.13)]))),
        jitter=choice([uniform(0.4, 0.9), uniform(0.7, 1.3), uniform(1, 2)]),
        slant=gauss(0.07, 0.14),
        rise=gauss(0.07, 0.06),
        aspect=uniform(0.72, 1.15),
        gap=uniform(-0.03, 0.25),
        smoothing=uniform(0.3, 2),
        joining=choice([0, 0.1, 0.25, 0.6, 0.9]),
        squareness=choice([0, uniform(0, 0.8)]),
        stiffness=choice([0, uniform(0, 0.7)]),
        plumb=0,
        swell=choice([uniform(0, 0.4), uniform(0.3, 1), uniform(0.6, 1)]),
        air_around_signs=choice([0, uniform(0.1, 0.5), uniform(0.1, 0.5)]),
        figure_height=uniform(0.62, 0.98),
    )


def childish_style(em: float) -> Style:
    """Large, boxy and stiff, with a fine pen."""
    return replace(
        ordinary_style(em),
        size=em * uniform(1.05, 1.9),
        pen_width=max(1.8, em * uniform(0.05, 0.125)),
        jitter=uniform(0.8, 1.8),
        slant=gauss(0, 0.05),
        rise=gauss(-0.03, 0.05),
        gap=uniform(-0.05, 0.15),
        smoothing=uniform(0.3, 1),
        joining=choice([0, 0, 0.1]),
        squareness=uniform(0.3, 1),
        stiffness=uniform(0.3, 1),
    )


def neat_style(em: float) -> Style:
    """The hard case: small and upright, with a gel pen."""
    size = em * uniform(0.7, 1.2)
    return replace(
        ordinary_style(em),
        size=size,
        pen_width=max(1.8, size * uniform(0.06, 0.17)),
        jitter=uniform(0.35, 1.2),
        slant=gauss(0, choice([0.02, 0.06])),
        rise=gauss(0.02, 0.05),
        aspect=uniform(0.8, 1.25),
        gap=uniform(0.06, 0.36),
        smoothing=uniform(0.2, 1.1),
        joining=choice([0, 0, 0.15]),
        stiffness=uniform(0, 0.9),
        plumb=uniform(0.3, 1),
    )


def any_style(em: float) -> Style:
    kind = random()
    return neat_style(em) if kind < 0.42 else childish_style(em) if kind < 0.62 else ordinary_style(em)
