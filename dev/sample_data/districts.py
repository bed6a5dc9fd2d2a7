"""Approximate positions and price levels of the 28 postal districts."""

from typing import NamedTuple


class District(NamedTuple):
    number: int
    segment: str
    postal_sector: str
    lat: float
    lng: float
    # A ten-year-old leasehold condo's price per square foot in the last month.
    psf: int
    project_count: int


DISTRICTS = {
    district.number: district
    for district in [
        District(1, "CCR", "01", 1.2820, 103.8510, 2200, 8),
        District(2, "CCR", "07", 1.2760, 103.8430, 2250, 8),
        District(3, "RCR", "14", 1.2946, 103.8059, 2150, 26),
        District(4, "RCR", "09", 1.2740, 103.8170, 1850, 8),
        District(5, "RCR", "11", 1.3020, 103.7720, 1850, 18),
        District(6, "CCR", "17", 1.2920, 103.8490, 2500, 4),
        District(7, "RCR", "18", 1.3000, 103.8580, 2200, 6),
        District(8, "RCR", "20", 1.3120, 103.8540, 1800, 9),
        District(9, "CCR", "22", 1.3000, 103.8370, 2450, 26),
        District(10, "CCR", "24", 1.3160, 103.8100, 2350, 30),
        District(11, "CCR", "28", 1.3230, 103.8370, 2100, 17),
        District(12, "RCR", "31", 1.3260, 103.8560, 1750, 13),
        District(13, "RCR", "34", 1.3370, 103.8730, 1850, 10),
        District(14, "RCR", "38", 1.3180, 103.8950, 1650, 18),
        District(15, "RCR", "42", 1.3080, 103.9040, 1950, 30),
        District(16, "OCR", "46", 1.3220, 103.9400, 1600, 15),
        District(17, "OCR", "49", 1.3580, 103.9680, 1250, 8),
        District(18, "OCR", "51", 1.3580, 103.9430, 1450, 16),
        District(19, "OCR", "53", 1.3720, 103.8900, 1600, 28),
        District(20, "RCR", "56", 1.3600, 103.8420, 1850, 12),
        District(21, "RCR", "58", 1.3400, 103.7740, 1800, 14),
        District(22, "OCR", "60", 1.3410, 103.7180, 1550, 10),
        District(23, "OCR", "65", 1.3700, 103.7580, 1450, 16),
        District(24, "OCR", "69", 1.3660, 103.7280, 1500, 4),
        District(25, "OCR", "72", 1.4350, 103.7880, 1200, 7),
        District(26, "OCR", "77", 1.3880, 103.8300, 1700, 7),
        District(27, "OCR", "75", 1.4330, 103.8320, 1350, 10),
        District(28, "OCR", "79", 1.3930, 103.8720, 1500, 8),
    ]
}
