"""Muon for the 3 x 3 convolutions, and Adam for the rest."""

import torch
from torch import Tensor, nn


def orthogonal(gradient: Tensor) -> Tensor:
    """The Newton-Schulz iteration."""
    x = gradient.flatten(1) / (gradient.norm() + 1e-7)
    for _ in range(5):
        square = x @ x.T
        x = torch.addmm(x, torch.addmm(square, square, square, beta=-4.775, alpha=2.0315), x, beta=3.4445)
    return x.view(gradient.shape)


class Optimiser:
    def __init__(self, network: nn.Module) -> None:
        self.momenta = {p: torch.zeros_like(p) for p in network.parameters() if p.shape[2:] == (3, 3)}
        others = [p for p in network.parameters() if p not in self.momenta]
        self.adam = torch.optim.AdamW(others, betas=(0.9, 0.99))

    def step(self, rate: float) -> None:
        self.adam.param_groups[0]["lr"] = 2e-3 * rate
        self.adam.step()
        for weights, momentum in self.momenta.items():
            momentum.lerp_(weights.grad, 0.08)
            update = orthogonal(weights.grad.lerp(momentum, 0.92))
            weights.data.mul_(1 - 2.5e-4 * rate).sub_(update, alpha=0.0065 * rate)
