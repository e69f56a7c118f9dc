"""Prints, inks, bends and photographs a batch of pages, anew at every step, where the network runs."""

import math

import torch
import torch.nn.functional as F
from torch import Tensor

# The share of each writer's pens that are black, pencil and blue; the rest are red.
PENS = [(0.6, 0.23, 0.15), (0.3, 0.2, 0.25), (0.06, 0.02, 0.04)]


class Dice:
    """Random numbers, one for each page of a batch."""

    def __init__(self, like: Tensor) -> None:
        self.count, self.device, self.dtype = len(like), like.device, like.dtype

    def between(self, low: float, high: float, channels: int = 1) -> Tensor:
        return torch.empty(self.count, channels, 1, 1, device=self.device, dtype=self.dtype).uniform_(
            low, high
        )

    def sometimes(self, share: float) -> Tensor:
        return (self.between(0, 1) < share).to(self.dtype)

    def maybe(self, share: float, low: float, high: float) -> Tensor:
        return self.sometimes(share) * self.between(low, high)

    def noise(self, side: int, blob: float, channels: int = 1) -> Tensor:
        cells = int(side / blob) + 2
        small = torch.randn(self.count, channels, cells, cells, device=self.device, dtype=self.dtype)
        return F.interpolate(small, (side, side), mode="bicubic" if blob > 30 else "bilinear")


def blurred(image: Tensor, width: int = 3) -> Tensor:
    return F.avg_pool2d(image, width, 1, width // 2, count_include_pad=False)


def resized(image: Tensor, side: int) -> Tensor:
    return F.interpolate(image, (side, side), mode="bilinear", antialias=side < image.shape[-1])


def worn(ink: Tensor, dice: Dice, share: float) -> Tensor:
    """Spreads or starves ink and roughens its edges, as a press, a copier or a nib does."""
    side = ink.shape[-1]
    soft = torch.lerp(blurred(ink), blurred(ink, 5), dice.maybe(0.3, 0, 0.7))
    soft = soft * (1 + dice.noise(side, 2.5) * dice.between(0, 0.3))
    gain = dice.between(1, 3)
    hard = ((soft - dice.between(0.02, 0.16) * gain.sqrt()) * gain).clamp(0, 1)
    return torch.lerp(ink, hard, dice.maybe(share, 0.5, 1))


def photocopied(ink: Tensor, dice: Dice, share: float, hardest: float) -> Tensor:
    """A copy of a copy: blotted, ragged, without its hairlines, and black or white."""
    side = ink.shape[-1]
    soft = torch.lerp(blurred(ink), blurred(ink, 5), dice.between(0, 1))
    soft = soft * (1 + dice.noise(side, 3.5) * dice.between(0.05, 0.35) + dice.noise(side, 150) * 0.08)
    hard = ((soft - dice.between(0.18, hardest)) * 7 + 0.5).clamp(0, 1)
    return torch.lerp(ink, hard, dice.sometimes(share))


def pen_of(dice: Dice, shares: tuple[float, float, float]) -> tuple[Tensor, Tensor]:
    """How much red, green and blue each page's pen takes, and how grainy it is."""
    kind = dice.between(0, 1)
    black = 1 - dice.maybe(0.6, 0, 0.28) - dice.between(0, 0.03, 3)
    pencil = dice.between(0.24, 0.8) + dice.between(0, 0.02, 3)
    blue = torch.cat([dice.between(0.04, 0.25), dice.between(0.06, 0.3), dice.between(0.3, 0.8)], 1)
    green = dice.between(0.06, 0.5)
    red = torch.cat([dice.between(0.58, 0.98), green, green + dice.between(-0.06, 0.12)], 1)
    colour = torch.where(kind < sum(shares), 1 - blue * dice.between(0.4, 1.25), 1 - red)
    colour = torch.where(kind < shares[0], black, torch.where(kind < shares[0] + shares[1], pencil, colour))
    is_pencil = (kind >= shares[0]) & (kind < shares[0] + shares[1])
    return colour, torch.where(is_pencil, dice.between(0.08, 0.4), dice.maybe(0.35, 0, 0.2))


def inked(layers: Tensor) -> Tensor:
    """Five planes: the light that the page gives back, and where handwriting and print are."""
    dice, side = Dice(layers), layers.shape[-1]
    printed = photocopied(worn(1 - layers[:, :3], dice, 0.45), dice, 0.16, 0.46)
    print_cover = 0.35 * printed[:, :1] + 0.55 * printed[:, 1:2] + 0.1 * printed[:, 2:]
    patchy = dice.noise(side, 2) * dice.maybe(0.4, 0, 0.15) + dice.noise(side, 300) * dice.between(0, 0.1)
    light = 1 - printed * (1.03 - dice.maybe(0.6, 0, 0.35) + patchy).clamp(0.3, 1)
    inks = layers[:, 3:].clone()
    # Another page's writing now and then, which crosses the print anywhere.
    inks[:, 1:2] = torch.maximum(inks[:, 1:2], inks[:, :1].roll(1, 0) * dice.sometimes(0.07))
    inks = photocopied(worn(inks, dice, 0.45), dice, 0.1, 0.32) * dice.sometimes(0.94)
    grain, fading = dice.noise(side, 2.2), 1 + dice.noise(side, 24) * dice.maybe(0.6, 0, 0.18)
    for index, shares in enumerate(PENS):
        colour, graininess = pen_of(dice, shares)
        light = light * (
            1 - (inks[:, index : index + 1] * (fading + grain * graininess)).clamp(0, 1) * colour
        )
    # Scanner apps make all ink nearly black.
    blackened = 1 - ((0.88 - blurred(light)) * dice.between(1.6, 3)).clamp(0, 1)
    light = torch.lerp(light, blackened, dice.sometimes(0.18))
    return torch.cat([light, inks.amax(1, keepdim=True), print_cover], 1)


def bent(planes: Tensor, side: int) -> Tensor:
    """A part of each page at about half its size: turned, skewed, and curled a little."""
    planes = F.avg_pool2d(planes, 2, 1).float()
    dice = Dice(planes)
    angle = dice.maybe(0.7, -0.03, 0.03) + dice.maybe(0.2, -0.14, 0.14)
    matrix = torch.cat([angle.cos(), -angle.sin(), angle.sin(), angle.cos()], 1)
    matrix = matrix + dice.between(-0.08, 0.08, 4) * dice.sometimes(0.6)
    matrix = matrix * dice.between(0.88, 1.12) * 2 * side / planes.shape[-1]
    affine = torch.cat([matrix.view(-1, 2, 2), dice.between(-0.1, 0.1, 2).view(-1, 2, 1)], 2)
    shift = dice.noise(side, 200, 2) * dice.maybe(0.7, 0, 0.018)
    shift = shift + dice.noise(side, 1.7, 2) * dice.maybe(0.3, 0, 0.001)
    grid = F.affine_grid(affine, [len(planes), 1, side, side], align_corners=False) + shift.permute(
        0, 2, 3, 1
    )
    # Beyond the page there is blank paper, as there is around a tile.
    planes[:, :3] -= 1
    planes = F.grid_sample(planes, grid, align_corners=False)
    planes[:, :3] += 1
    return planes


def jpeg(image: Tensor, dice: Dice) -> Tensor:
    """Rounds the cosine transform of each 8 x 8 block, and halves the colour's resolution."""
    index = torch.arange(8.0, device=image.device)
    cosines = torch.cos((index + 0.5) * index[:, None] * math.pi / 8) / 2
    cosines[0] /= math.sqrt(2)
    steps = (12 + 8 * (index + index[:, None])) / 255 * (dice.between(0.2, 1.15) ** 2)[..., None, None]

    def rounded(planes: Tensor) -> Tensor:
        blocks = planes.unfold(2, 8, 8).unfold(3, 8, 8)
        blocks = cosines.T @ (((cosines @ blocks @ cosines.T) / steps).round() * steps) @ cosines
        return blocks.transpose(3, 4).reshape(planes.shape)

    grey = image.mean(1, keepdim=True)
    return rounded(grey) + resized(rounded(F.avg_pool2d(image - grey, 2)), image.shape[-1])


def photographed(light: Tensor) -> Tensor:
    dice, side = Dice(light), light.shape[-1]
    back = blurred(light.roll(1, 0).flip(3))
    light = light * (
        1 - (1 - torch.lerp(back, blurred(back), dice.between(0, 1))) * dice.maybe(0.4, 0.04, 0.25)
    )
    shading = dice.noise(side, 120) * dice.between(0, 0.035) - dice.maybe(0.3, 0, 0.08)
    shadow = torch.sigmoid((dice.noise(side, 250) - 0.5) * dice.between(5, 60)) * dice.maybe(0.12, 0, 0.25)
    light = light * (1 + shading - shadow + dice.noise(side, 1.5) * dice.between(0, 0.03))
    light = torch.lerp(light, blurred(light), dice.maybe(0.7, 0, 1))
    # A chat app shrinks the photo, and it is enlarged again to be read.
    small = int(side * (0.55 + 0.3 * torch.rand(1).item())) // 16 * 16
    light = torch.lerp(light, resized(jpeg(resized(light, small), dice), side), dice.sometimes(0.2))
    light = light + (light - blurred(blurred(light))) * dice.maybe(0.6, 0, 1.4)
    black, white = dice.between(-0.15, 0.1) + dice.maybe(0.45, 0, 0.35), 1.01 - dice.maybe(0.6, 0, 0.16)
    light = (light - black) / (white - black)
    grey = light.mean(1, keepdim=True)
    colour = torch.lerp(light - grey, blurred(light - grey), dice.between(0, 1))
    stain = dice.noise(side, 6, 3) * dice.between(0, 0.03) + dice.between(-0.04, 0.04, 3)
    colour = colour * dice.between(0.45, 1.35) + stain * (1.1 - grey).clamp(0, 0.7)
    light = (grey + colour * dice.sometimes(0.85)).clamp(0, 1)
    return torch.lerp(light, jpeg(light, dice), dice.sometimes(0.75)).clamp(0, 1)


def take(pages: Tensor, side: int) -> tuple[Tensor, Tensor, Tensor]:
    """From pages as page.py makes them: images, and how much handwriting and print each pixel holds."""
    layers = pages.to(torch.float16 if pages.is_cuda else torch.float32) / 255
    light, hand, printed = bent(inked(layers), side).split([3, 1, 1], 1)
    # Screenshots and PDFs met no camera.
    image = torch.lerp(photographed(light), light.clamp(0, 1), Dice(light).sometimes(0.1))
    return image, hand, printed
