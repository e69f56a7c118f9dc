"""Prints, inks, bends and photographs a generated page, at half the size that it was drawn."""

from random import choice, gauss, randint, random, randrange, uniform

import cv2
import numpy as np

import ink
from grain import blurred, grey_of, in_colour, maybe, noise
from sheet import SIDE

TILE = SIDE // 2
ACROSS, DOWN = np.meshgrid(*[np.arange(0, SIDE, 2, dtype=np.float32)] * 2)


class View:
    """Turned, skewed and curled a little."""

    def __init__(self, is_flat: bool) -> None:
        turn = cv2.getRotationMatrix2D((TILE, TILE), gauss(0, choice([0.7, 1.5, 4])), 1)
        turn += np.random.randn(2, 3) * choice([0.015, 0.04])
        curl, roughness = choice([0, 2, 5, 9]), maybe(0.4, 0.1, 0.45)
        if is_flat:
            turn, curl, roughness = np.eye(2, 3), 0, 0
        self.maps = [
            a * ACROSS + b * DOWN + c + noise(TILE, 220) * curl + noise(TILE, 1.7) * roughness
            for a, b, c in turn.tolist()
        ]

    def of(self, plane: np.ndarray) -> np.ndarray:
        return cv2.remap(cv2.blur(plane, (2, 2)), *self.maps, cv2.INTER_LINEAR)


def shares_of(plane: np.ndarray) -> np.ndarray:
    return plane * np.float32(1 / 255)


def bytes_of(image: np.ndarray) -> np.ndarray:
    return (image.clip(0, 1) * 255 + 0.5).astype(np.uint8)


def printed(colours: np.ndarray, view: View) -> tuple[np.ndarray, np.ndarray]:
    """The light that the print gives back, and where the print is, however pale."""
    grey = grey_of(colours)
    cover = view.of(ink.printed(shares_of(255 - grey)))
    hue = shares_of(view.of(255 - colours))
    patchy = noise(TILE, 1.3) * maybe(0.4, 0, 0.12) + noise(TILE, 150) * uniform(0, 0.1)
    strength = (1.03 - maybe(0.6, 0, 0.35) + patchy).clip(0.3, 1)
    light = 1 - (hue + in_colour(cover - grey_of(hue))).clip(0, 1) * in_colour(strength)
    return light, cover / np.maximum(cv2.dilate(cover, np.ones((5, 5))), 0.4)


def jpeg(image: np.ndarray, quality: int) -> np.ndarray:
    data = cv2.imencode(".jpg", bytes_of(image)[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, quality])[1]
    return shares_of(cv2.imdecode(data, cv2.IMREAD_COLOR_RGB))


def lit(light: np.ndarray) -> np.ndarray:
    """What evening the light leaves behind: the page's other side, shading, and a shadow's edge."""
    if random() < 0.4:
        back = blurred(np.roll(cv2.flip(light, 1), randrange(TILE), 0), uniform(0.6, 1.6))
        light = light * (1 - (1 - back) * uniform(0.04, 0.25))
    shading = 1 + noise(TILE, uniform(40, 300)) * uniform(0, 0.03) - maybe(0.3, 0, 0.08)
    if random() < 0.12:
        shading -= ((noise(TILE, 250) - 0.5) * uniform(2, 15)).clip(0, 1) * uniform(0, 0.25)
    return light * in_colour(shading + noise(TILE, uniform(1.2, 3)) * uniform(0, 0.03))


def photographed(light: np.ndarray) -> np.ndarray:
    light = blurred(lit(light), choice([uniform(0.2, 0.5), uniform(0.3, 0.9)]), 0.25)
    if random() < 0.1:  # a chat app shrinks the photo, and it is enlarged again to be read
        small = cv2.resize(light, (round(TILE * uniform(0.55, 0.85)),) * 2, interpolation=cv2.INTER_AREA)
        light = cv2.resize(jpeg(small, randint(55, 90)), (TILE, TILE))
    if random() < 0.6:
        light += (light - blurred(light, uniform(0.8, 2))) * uniform(0, 1.4)
    black, white = uniform(-0.15, 0.1) + maybe(0.45, 0, 0.35), 1.01 - maybe(0.6, 0, 0.16)
    light = (light - black) / (white - black)
    grey = grey_of(light)
    if random() < 0.15:
        return jpeg(in_colour(grey), randint(50, 98))
    hue, dark = blurred(light - in_colour(grey), uniform(0.3, 1.3)), (1.1 - grey).clip(0, 0.7)
    stains = [noise(TILE, choice([3, 10, 200])) * uniform(0, 0.03) + gauss(0, 0.02) for _ in range(3)]
    light = cv2.merge([grey + stain * dark for stain in stains]) + hue * uniform(0.45, 1.35)
    return jpeg(light, randint(50, 98)) if random() < 0.6 else light


def take(colours: np.ndarray, inks: list[np.ndarray]) -> np.ndarray:
    """Five bytes a pixel: red, green, blue, and how much handwriting and print it holds."""
    is_screenshot = random() < 0.1
    view = View(is_screenshot)
    light, print_cover = printed(colours, view)
    hand_cover = np.zeros_like(print_cover)
    for strokes, shares in zip(inks, ink.PEN_SHARES):
        if strokes.any():
            cover = view.of(ink.written(shares_of(strokes)))
            light *= ink.through_pen(cover, shares)
            hand_cover = np.maximum(hand_cover, cover)
    if random() < 0.18:  # scanner apps make all ink nearly black
        light = 1 - ((uniform(0.85, 0.95) - light) * uniform(1.3, 2.2)).clip(0, 1)
    image = light if is_screenshot else photographed(light)
    return np.dstack([bytes_of(planes) for planes in (image, hand_cover, print_cover)])


def render(colours: np.ndarray, inks: list[np.ndarray]) -> np.ndarray:
    """The same for a PDF's page, which met neither a press nor a camera, and is written on with a stylus."""
    light, *covers = (
        shares_of(cv2.resize(plane, (TILE, TILE), interpolation=cv2.INTER_AREA)) for plane in (colours, *inks)
    )
    print_cover = 1 - grey_of(light)
    for cover, shares in zip(covers, ink.PEN_SHARES):
        light = light * ink.through_pen(cover, shares)
    light += (light - blurred(light, 0.8)) * uniform(-0.3, 0.5)
    return np.dstack([bytes_of(planes) for planes in (light, np.max(covers, 0), print_cover)])
