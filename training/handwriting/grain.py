"""Noise and blur, which pictures, inks and cameras all add."""

from random import random, uniform

import cv2
import numpy as np


def maybe(share: float, low: float, high: float) -> float:
    return uniform(low, high) if random() < share else 0


def noise(side: int, blob: float) -> np.ndarray:
    """Smooth noise whose blobs are about so many pixels wide."""
    small = np.empty((int(side / blob) + 2,) * 2, np.float32)
    smoothness = cv2.INTER_CUBIC if blob > 8 else cv2.INTER_LINEAR
    return cv2.resize(cv2.randn(small, 0, 1), (side, side), interpolation=smoothness)


def blurred(image: np.ndarray, sigma: float, unevenness: float = 0) -> np.ndarray:
    across, down = (sigma * uniform(1 - unevenness, 1 + unevenness) for _ in range(2))
    size = 2 * round(sigma * 2.5 + 0.5) + 1
    return cv2.GaussianBlur(image, (size, size), across, sigmaY=down)


def in_colour(plane: np.ndarray) -> np.ndarray:
    return cv2.merge([plane] * 3)


def grey_of(image: np.ndarray) -> np.ndarray:
    return cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
