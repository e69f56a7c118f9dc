"""Printed pictures. Small line art is the print that looks most like writing."""

import io
from random import choice, gauss, random, uniform

import cv2
import numpy as np
from PIL import Image, ImageOps

from grain import grey_of, noise
from library import LIBRARY
from sheet import Sheet


def outlined(grey: np.ndarray) -> np.ndarray:
    edges = cv2.Canny(cv2.GaussianBlur(grey, (0, 0), 1), 25, 70)
    ground = choice([(grey > 50) * 255, grey // 2 + 128, *[np.full_like(grey, 255)] * 2])
    return np.minimum(255 - cv2.dilate(edges, np.ones((choice([1, 2, 2, 3]),) * 2)), ground)


def textured(grey: np.ndarray) -> np.ndarray:
    texture = np.sum([noise(max(grey.shape), blob) * blob**0.4 for blob in (3, 9, 30, 80)], 0)
    return np.clip(grey * uniform(0.3, 0.7) + texture[: grey.shape[0], : grey.shape[1]] * 9, 0, 255)


def picture(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    """Clip art in colour, in grey, as line art, or over a texture like a photo's."""
    is_drawing = random() < 0.5
    source = Image.open(io.BytesIO(choice(LIBRARY.drawings if is_drawing else LIBRARY.clip_art)))
    image = source.convert("RGB")
    if random() < 0.4:
        image = ImageOps.mirror(image).rotate(gauss(0, 15), Image.Resampling.BILINEAR, fillcolor="white")
    art = np.array(ImageOps.contain(image, (int(width) + 8, int(height) + 8)))
    if is_drawing and random() < 0.4:
        art = cv2.erode(art, np.ones((choice([2, 2, 3]),) * 2))
    style = random()
    if style < (0.12 if is_drawing else 0.55):
        art = outlined(grey_of(art))
    elif style < 0.85:
        art = textured(grey_of(art)) if style < 0.65 and not is_drawing else grey_of(art)
    image = Image.fromarray(art.astype(np.uint8)).convert("RGB")
    sheet.image.paste(image, (int(x), int(y)), image.convert("L").point(lambda value: 255 * (value < 245)))
