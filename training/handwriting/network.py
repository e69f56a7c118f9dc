"""The U-Net, and its export for the app."""

from pathlib import Path

import numpy as np
import onnx
import torch
import torch.nn.functional as F
from onnx import helper, numpy_helper
from torch import Tensor, nn

# Channels at a half, a quarter, and so on down to a thirty-second of the image's size.
WIDTHS = [16, 32, 64, 96, 96]
BLOCKS = [0, 1, 1, 2, 1]


def conv(inputs: int, outputs: int, kernel: int = 3, stride: int = 1) -> nn.Module:
    layer = nn.Conv2d(inputs, outputs, kernel, stride, (kernel - 1) // 2, bias=False)
    return nn.Sequential(layer, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


class Residual(nn.Sequential):
    def forward(self, x: Tensor) -> Tensor:
        return x + super().forward(x)


def stage(inputs: int, width: int, blocks: int) -> nn.Module:
    # Wide layers cost least where the image is smallest.
    depth = 1 if width < 64 else 2
    residuals = [Residual(*[conv(width, width) for _ in range(depth)]) for _ in range(blocks)]
    return nn.Sequential(conv(inputs, width, 4 if inputs == 3 else 3, 2), *residuals)


class Network(nn.Module):
    """RGB from 0 to 1, with sides a multiple of 32, to two logits a pixel: handwriting and print."""

    def __init__(self) -> None:
        super().__init__()
        self.down = nn.ModuleList(map(stage, [3, *WIDTHS], WIDTHS, BLOCKS))
        self.narrow = nn.ModuleList(nn.Conv2d(a, b, 1) for a, b in zip(WIDTHS[::-1], WIDTHS[-2::-1]))
        self.up = nn.ModuleList(conv(width, width) for width in WIDTHS[-2::-1])
        self.head = nn.Conv2d(WIDTHS[0], 8, 1)

    def forward(self, image: Tensor) -> Tensor:
        x, skips = 1 - image, []
        for down in self.down:
            skips.append(x := down(x))
        for narrow, up, skip in zip(self.narrow, self.up, skips[-2::-1]):
            x = up(F.interpolate(narrow(x), scale_factor=2.0).to(skip.dtype) + skip)
        return F.pixel_shuffle(self.head(x), 2)


def export(network: nn.Module, path: Path) -> None:
    """Weights are stored in 16 bits, which halves the file, and widened when it is loaded."""
    axes = {2: "height", 3: "width"}
    torch.onnx.export(
        nn.Sequential(network, nn.Sigmoid()).eval(),
        torch.ones(1, 3, 64, 64),
        path,
        input_names=["image"],
        output_names=["hand_print"],
        dynamic_axes={"image": axes, "hand_print": axes},
        opset_version=17,
        dynamo=False,
    )
    model = onnx.load(path)
    for weights in model.graph.initializer:
        if len(weights.dims) == 4:
            name, half = weights.name, numpy_helper.to_array(weights).astype(np.float16)
            weights.CopyFrom(numpy_helper.from_array(half, f"{name}.half"))
            model.graph.node.insert(
                0, helper.make_node("Cast", [weights.name], [name], to=onnx.TensorProto.FLOAT)
            )
    onnx.save(model, path)


def load(path: Path) -> Network:
    """An exported network, whose batch norms are folded into its convolutions."""
    graph, network = onnx.load(path).graph, Network()
    stored = {
        weights.name.removesuffix(".half"): numpy_helper.to_array(weights) for weights in graph.initializer
    }
    for block in network.modules():
        if isinstance(block, nn.Sequential) and isinstance(block[0], nn.Conv2d):
            del block[1]
    decoder = [part for pair in zip(network.narrow, network.up) for part in pair]
    in_order = nn.ModuleList([network.down, *decoder, network.head]).modules()
    layers = [layer for layer in in_order if isinstance(layer, nn.Conv2d)]
    for layer, node in zip(layers, [node for node in graph.node if node.op_type == "Conv"], strict=True):
        layer.weight, layer.bias = (
            nn.Parameter(torch.tensor(stored[name]).float()) for name in node.input[1:]
        )
    return network
