class Report:
    """Prints measurements as they are made, and keeps the names of those over their limit."""

    def __init__(self) -> None:
        self.missed_targets: list[str] = []

    def add_heading(self, heading: str) -> None:
        print(f"\n{heading}", flush=True)

    def add_measurement(
        self, name: str, value: float, unit: str = "", *, limit: float | None = None, note: str = ""
    ) -> None:
        verdict = ""
        if limit is not None:
            verdict = f"{'ok' if value <= limit else 'MISSED'} (limit {limit:g})"
            if value > limit:
                self.missed_targets.append(name)
        figure = f"{value:,}" if isinstance(value, int) else f"{value:,.1f}"
        print(f"  {name:<58}{figure:>9} {unit:<3}{verdict:<21}{note}".rstrip(), flush=True)

    def print_summary(self) -> None:
        missed_targets = "; ".join(self.missed_targets)
        self.add_heading(f"Missed: {missed_targets}" if missed_targets else "Every target was met.")
