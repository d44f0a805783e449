"""The standard seeding of a single-elimination bracket."""

MIN_QUALIFIER_COUNT = 2
MAX_QUALIFIER_COUNT = 256


def count_rounds(qualifier_count: int) -> int:
    return (qualifier_count - 1).bit_length()


def build_first_round(qualifier_count: int) -> list[tuple[int, int | None]]:
    """Return the seed pairs from top to bottom. The second seed of a bye is None."""
    seeds = [1]
    for _ in range(count_rounds(qualifier_count)):
        seed_sum = 2 * len(seeds) + 1
        seeds = [paired_seed for seed in seeds for paired_seed in (seed, seed_sum - seed)]
    return [
        (seed_a, seed_b if seed_b <= qualifier_count else None)
        for seed_a, seed_b in zip(seeds[::2], seeds[1::2], strict=True)
    ]
