"""A market whose true prices are known. Its slopes differ from the model's prior slopes."""

AREAS_SQFT = (600, 900, 1300)
BAND_START_FLOORS = (1, 6, 11, 16, 21)


def compute_true_psf(*, area_sqft, floor, months_ago=0):
    return 2000 * (area_sqft / 1000) ** -0.2 * ((floor + 3) / 11) ** 0.12 * 1.005**-months_ago
