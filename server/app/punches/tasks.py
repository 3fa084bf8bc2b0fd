from app.core.sweeps import Sweep

SWEEPS: list[Sweep] = []
