"""Packs the library that pages are made from: assets.py NODE_MODULES SHARE OUT

SHARE is /usr/share, or the same folder of the unpacked Debian packages.
"""

import io
import json
import random
import re
import sys
from multiprocessing import Pool
from pathlib import Path

import numpy as np
from fontTools import subset
from fontTools.ttLib import TTFont
from PIL import Image, ImageDraw, ImageFont

from library import CHINESE_FACES, KOREAN_FACES, LATIN_FACES, PINYIN, SIGNS, WIDE_SIGNS, Glyph, Library
from skeleton import trace_font

ASCII = "".join(map(chr, range(32, 127)))
SCHOOL = (
    "答解设的是一个了有不人大小上下中米千克元分时天年月日多少共可以要用为在和比数长方形圆体积面高平均每本"
    "只条份原式万十百二三四五六七八九因所求得如图甲乙丙我他们这那说来到出就也都而及与选择填空题计算正确错误"
)
HANGUL = (
    "이다는의에을를가하고은한지로기서수도자사리어시대인나것정해그일상적보부전여있구제과만주라게들면으함값점"
    "최각선분열항모두때조건족실확률숫씩혀장카드번용임할양끝놓합되록동던져앞오개변산경우또률표준편차단답형"
)
CHINESE_HANDS = ["long-cang", "liu-jian-mao-cao", "zhi-mang-xing"]
KOREAN_HANDS = ["nanum-pen-script", "gaegu", "hi-melody"]
# Traced and shaken, plain typefaces make the neatest hands.
NEAT_HANDS = ["Carlito-Regular", "texgyreadventor-regular", "Carlito-Italic"]


def cut_down(path: Path, characters: str) -> bytes:
    """A typeface with only these characters. The third of Noto's collection is the Chinese one."""
    face = TTFont(path, fontNumber=2 * path.name.startswith("Noto"), recalcBBoxes=False)
    cutter = subset.Subsetter(subset.Options(layout_features=[], hinting=path.stem in ("uming", "ukai")))
    cutter.populate(text=characters)
    cutter.subset(face)
    face.save(data := io.BytesIO())
    return data.getvalue()


def encoded(image: Image.Image) -> bytes:
    image.save(data := io.BytesIO(), "JPEG", quality=85)
    return data.getvalue()


def thumbnail(path: Path) -> bytes | None:
    try:
        source = Image.open(path)
    except Image.DecompressionBombError:
        return None
    if not 100 < min(source.size) <= max(source.size) < 1100:
        return None
    image = source.convert("RGBA")
    image.thumbnail((320, 320))
    return encoded(Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB"))


def drawings(path: Path) -> list[bytes]:
    """Symbola's pictographs: line art like that of school books."""
    face, images = ImageFont.truetype(path, 220), []
    for code in [*range(0x1F330, 0x1F4FC), *range(0x1F600, 0x1F640), *range(0x1F680, 0x1F6C0)]:
        image = Image.new("L", (400, 400))
        ImageDraw.Draw(image).text((200, 200), chr(code), 255, face, anchor="mm")
        images.append(encoded(image.crop(image.getbbox()).point(lambda value: 255 - value)))
    return images


def medians(folder: Path) -> dict[str, Glyph]:
    """The first level of GB 2312, fewest strokes first, which is roughly commonest first."""
    codes = [bytes([row, cell]) for row in range(0xB0, 0xD7) for cell in range(0xA1, 0xFF)]
    characters = sorted({code.decode("gb2312") for code in codes} | set(SCHOOL))
    strokes = {c: json.loads((folder / f"{c}.json").read_text())["medians"] for c in characters}
    return {
        c: [((np.array(stroke) - (0, 800)) / (820, -820)).astype(np.float32) for stroke in strokes[c]]
        for c in sorted(strokes, key=lambda c: len(strokes[c]))
    }


def main(npm: Path, share: Path, out: Path) -> None:
    strokes = medians(npm / "hanzi-writer-data")
    common = "".join(strokes)
    chinese = SCHOOL * 10 + common[:300] * 2 + common[:1400] + common[1400:3400:4]
    traced = "".join(dict.fromkeys(SCHOOL + common[:1400:4]))
    printed = ASCII + SIGNS + WIDE_SIGNS + PINYIN + HANGUL + chinese
    paths = {path.stem: path for path in share.rglob("*.[to]t[fc]")}
    names = sorted({*CHINESE_FACES, *KOREAN_FACES, *LATIN_FACES})
    hands = npm / "@fontsource"
    latin = sorted(hands.glob("*/files/*-latin-400-normal.woff")) + [paths[name] for name in NEAT_HANDS]
    wide = [hands / f"{name}/files/{name}-chinese-simplified-400-normal.woff" for name in CHINESE_HANDS]
    wide += sorted(hands.glob("*/files/*-japanese-400-normal.woff"))
    korean = [hands / f"{name}/files/{name}-korean-400-normal.woff" for name in KOREAN_HANDS]
    art = sorted((share / "openclipart/png").rglob("*.png"))
    art = [
        path for path in art if not re.search("computer|flags|buttons|special", str(path.relative_to(share)))
    ]
    prose = "".join((share / "games/fortunes" / name).read_text() for name in ("science", "education"))
    with Pool(2) as pool:
        Library(
            faces=dict(zip(names, pool.starmap(cut_down, [(paths[name], printed) for name in names], 1))),
            chinese=chinese,
            hangul=HANGUL,
            english=re.findall(r"[A-Za-z']+[,.?]?", prose),
            medians={c: glyph for c, glyph in strokes.items() if c in chinese},
            latin_hands=pool.starmap(trace_font, [(path, ASCII) for path in latin], 1),
            chinese_hands=pool.starmap(trace_font, [(path, traced) for path in wide], 1),
            korean_hands=pool.starmap(trace_font, [(path, HANGUL) for path in korean], 1),
            clip_art=[image for image in pool.map(thumbnail, random.Random(0).sample(art, 1500)) if image],
            drawings=drawings(paths["Symbola_hint"]),
        ).save(out)


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:4]))
