"""A page as scanner apps save it: crisp, with white paper, black ink and garish pens."""

from random import choice, choices, randint, random, uniform

import cv2
import numpy as np

import ink
from camera import View, bytes_of, jpeg, lit, shares_of
from grain import blurred, grey_of, in_colour, maybe, noise


def hardened(strokes: np.ndarray) -> np.ndarray:
    soft = blurred(strokes, uniform(0.5, 1.2), 0.2) * (1 + noise(len(strokes), 2.5) * uniform(0, 0.15))
    return ((soft - uniform(0.08, 0.25)) * uniform(1.6, 3)).clip(0, 1)


def scan(colours: np.ndarray, inks: list[np.ndarray]) -> np.ndarray:
    """The same five bytes a pixel as a photo has."""
    view, print_ink = View(False), shares_of(255 - grey_of(colours))
    if random() < 0.3:
        print_ink = blurred(ink.photocopied(print_ink, 0.68), uniform(0.3, 1))
    print_cover = view.of(hardened(print_ink * uniform(1, 1.3)))
    light, hand_cover = in_colour(1 - print_cover * uniform(0.82, 1)), np.zeros_like(print_cover)
    for strokes, (black, _, blue, red) in zip(inks, ink.PEN_SHARES):
        if strokes.any():
            cover = view.of(hardened(shares_of(strokes)))
            colour = ink.pen_colour(choices(["black", "blue", "red"], [black, blue, red])[0])
            light *= cv2.merge([1 - cover * (1 - min(0.97, 1.4 * level**1.5)) for level in colour])
            hand_cover = np.maximum(hand_cover, cover)
    light = blurred(lit(light), choice([0.2, 0.2, uniform(0.3, 0.8)])) * uniform(1, 1.12)
    light += (light - blurred(light, 0.8)) * maybe(0.7, 0, 0.8)
    planes = jpeg(light, randint(70, 98)) if random() < 0.4 else light, hand_cover, print_cover
    tile = np.dstack(list(map(bytes_of, planes)))
    if random() < 0.7:  # a crop cuts through a line, and blank paper fills the rest of the tile
        np.rot90(tile, choice([0, 1, 2, 2]))[: randint(4, 70)] = (255, 255, 255, 0, 0)
    return tile
