"""What pages are made from: typefaces, words, pictures and pen paths, as assets.py packed them."""

import io
import lzma
import pickle
from dataclasses import dataclass, field
from functools import lru_cache
from pathlib import Path

import numpy as np
from PIL import ImageFont

# Strokes of (x, y) points; y is 0 at the top of a capital and 1 on the baseline.
Glyph = list[np.ndarray]

CHINESE_FACES = {
    "gbsn00lp": 5, "NotoSerifCJK-Regular": 5, "uming": 2, "gkai00mp": 4, "ukai": 2, "LXGWWenKai-Light": 1,
    "LXGWWenKai-Regular": 1, "NotoSansCJK-Regular": 2, "NotoSerifCJK-Bold": 1, "NotoSansCJK-Bold": 1,
}  # fmt: skip
KOREAN_FACES = [
    "NanumMyeongjo", "NanumMyeongjoBold", "NotoSerifCJK-Regular", "NanumGothic", "NotoSansCJK-Regular",
]  # fmt: skip
SERIF_FACES = [
    "LiberationSerif-Regular", "texgyretermes-regular", "STIXGeneral-Regular", "cmunrm", "Caladea-Regular",
    "texgyreschola-regular", "texgyrepagella-regular", "texgyrebonum-regular", "DejaVuSerif",
]  # fmt: skip
SANS_FACES = [
    "LiberationSans-Regular", "texgyreheros-regular", "Carlito-Regular", "DejaVuSans", "cmunss",
    "texgyreadventor-regular", "texgyreheroscn-regular", "cmunbmr",
]  # fmt: skip
BOLD_FACES = ["LiberationSans-Bold", "LiberationSerif-Bold", "Carlito-Bold", "cmunbx", "texgyreschola-bold"]
CODE_FACES = ["LiberationMono-Regular", "texgyrecursor-regular", "texgyrecursor-bold", "cmuntt"]
ITALIC_FACES = [
    "LiberationSerif-Italic", "STIXGeneral-Italic", "cmunti", "texgyreschola-italic", "Carlito-Italic",
    "LiberationSerif-BoldItalic", "LiberationSans-Italic", "texgyrepagella-italic",
]  # fmt: skip
LATIN_FACES = SERIF_FACES + SANS_FACES + BOLD_FACES + CODE_FACES + ITALIC_FACES

SIGNS = "−×÷≈≤≥≠±∞°∠→←⇌√∫∑∴∵⊥∥∈∩∪′αβγθλμπρσωΔΩ"
WIDE_SIGNS = "①②③④⑤○□△☆▲●，。、？：；《》！（）“”【】"
PINYIN = "āáàēéèīíìōóòūúù"


@dataclass
class Library:
    faces: dict[str, bytes] = field(default_factory=dict)
    # Characters are repeated by how common they are.
    chinese: str = ""
    hangul: str = ""
    english: list[str] = field(default_factory=list)
    # Chinese strokes in the order of writing.
    medians: dict[str, Glyph] = field(default_factory=dict)
    latin_hands: list[dict[str, Glyph]] = field(default_factory=list)
    chinese_hands: list[dict[str, Glyph]] = field(default_factory=list)
    korean_hands: list[dict[str, Glyph]] = field(default_factory=list)
    # Encoded images.
    clip_art: list[bytes] = field(default_factory=list)
    drawings: list[bytes] = field(default_factory=list)

    def save(self, path: Path) -> None:
        path.write_bytes(lzma.compress(pickle.dumps(vars(self)), preset=1))

    def load(self, path: Path) -> None:
        vars(self).update(pickle.loads(lzma.decompress(path.read_bytes())))


LIBRARY = Library()


@lru_cache(400)
def font(name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(io.BytesIO(LIBRARY.faces[name]), size, layout_engine=ImageFont.Layout.BASIC)
