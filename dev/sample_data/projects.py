"""Generates fictional projects for every district."""

import math
from collections.abc import Iterator
from itertools import product
from random import Random

from dev.sample_data.districts import DISTRICTS, District
from dev.sample_data.models import CONSTRUCTION_MONTHS, LANDED_TYPES, MONTH_COUNT, Project

NAME_STEMS = """
    ALDERNEY AMBERLIN ASHGROVE AVOCET BELLWORT BIRCHMERE BRIARLY CALLOWAY CEDRELA CINNABAR
    CORALLINE CRESSIDA DOVETAIL DRIFTWOOD EGRETON ELDERBERRY EMBERLY FENNEL FERNHOLLOW FIRECREST
    GALANGAL GOLDCREST HALYARD HAWKSBILL HERONSGATE INDIGOLD IRONBARK JACANA JUNCO KINGLET
    LAPWING LARKSPUR LEMONGRASS LORIKEET MISTRAL MOONSEED NIGHTJAR NUTHATCH OLEASTER OSPREY
    PANDANUS PERIWINKLE PLOVER QUILLON REDSTART ROSELLE SAFFLOWER SANDPIPER SILVERFERN SUNBIRD
    TAILORBIRD TEALWATER THISTLEDOWN UMBRELLO VETIVER WAGTAIL WHIMBREL WINDLASS YARROW ZEPHYRINE
""".split()  # noqa: SIM905
NAME_PATTERNS = [
    *("THE {}", "{} COURT", "{} CREST", "{} GARDENS", "{} GREEN"),
    *("{} PARK", "{} RESIDENCES", "{} SUITES", "{} VISTA", "PARC {}"),
]
STREET_SUFFIXES = ["AVENUE", "CRESCENT", "DRIVE", "LANE", "LINK", "RISE", "ROAD", "WALK"]

DISTRICT_RADIUS_KM = 1.2
KM_PER_DEGREE = 111.2
FLAT_AREAS_SQM = [43, 50, 62, 70, 79, 88, 97, 108, 121, 139]
LAND_AREAS_SQM = {"Terrace": 170, "Semi-detached": 310, "Detached": 620}
UNIT_RECORD_SHARE = 0.12
LAUNCH_SHARE = 0.1


def choose_position(random: Random, district: District) -> tuple[float, float]:
    distance = DISTRICT_RADIUS_KM * math.sqrt(random.random()) / KM_PER_DEGREE
    bearing = random.uniform(0, math.tau)
    return (
        round(district.lat + distance * math.cos(bearing), 6),
        round(district.lng + distance * math.sin(bearing), 6),
    )


def choose_property_type(random: Random, district: District) -> str:
    weights = {
        "Condominium": 48,
        "Apartment": 36,
        "Executive Condominium": 26 if district.segment == "OCR" else 0,
        **dict.fromkeys(LANDED_TYPES, 5 if district.number >= 10 else 0),
    }
    return random.choices(list(weights), list(weights.values()))[0]


def choose_lease_years(random: Random, district: District, property_type: str) -> int | None:
    if property_type == "Executive Condominium":
        return 99
    is_often_freehold = district.segment == "CCR" or property_type != "Condominium"
    return random.choices([None, 999, 99], [65, 6, 29] if is_often_freehold else [20, 4, 76])[0]


def choose_layout(random: Random, property_type: str) -> tuple[int, tuple[int, ...], int]:
    """Return the block count, the area of each stack (or house) and the floor count."""
    if property_type in LANDED_TYPES:
        area_sqm = LAND_AREAS_SQM[property_type]
        house_count = random.randint(20, 160)
        return 1, tuple(round(area_sqm * random.uniform(0.85, 1.3)) for _ in range(house_count)), 1
    is_small = property_type == "Apartment"
    size_factor = random.uniform(0.92, 1.25)
    areas_sqm = random.sample(FLAT_AREAS_SQM, random.randint(3, 6) if is_small else 7)
    return (
        1 if is_small else random.randint(1, 4),
        tuple(sorted(round(area_sqm * size_factor) for area_sqm in areas_sqm)),
        random.randint(4, 16) if is_small else random.randint(8, 30),
    )


def compute_price_factor(property_type: str, lease_years: int | None, age_years: float) -> float:
    if lease_years == 99:
        factor = math.exp(-0.015 * (age_years - 10))
    else:
        factor = 1.1 * math.exp(-0.006 * (age_years - 10))
    return factor * (0.86 if property_type == "Executive Condominium" else 1)


def generate_project(random: Random, *, name: str, district: District, index: int) -> Project:
    property_type = choose_property_type(random, district)
    is_landed = property_type in LANDED_TYPES
    lease_years = choose_lease_years(random, district, property_type)
    block_count, stack_areas_sqm, floor_count = choose_layout(random, property_type)
    unit_count = block_count * len(stack_areas_sqm) * floor_count

    is_launch = not is_landed and random.random() < LAUNCH_SHARE
    launch_month = random.randint(0, MONTH_COUNT - 4) if is_launch else random.randint(-340, -45)
    age_years = (MONTH_COUNT - launch_month - CONSTRUCTION_MONTHS) / 12
    rental_years = min(max(age_years, 0), MONTH_COUNT / 12)
    price_factor = compute_price_factor(property_type, lease_years, age_years)
    sold_share = random.uniform(0.6, 0.9) if is_launch else random.uniform(0.1, 0.42)

    return Project(
        name=name,
        street=f"{random.choice(NAME_STEMS)} {random.choice(STREET_SUFFIXES)}",
        district=district,
        postal_code=f"{district.postal_sector}98{index:02}",
        position=choose_position(random, district),
        property_type=property_type,
        lease_years=lease_years,
        launch_month=launch_month,
        blocks=tuple(str(2 * (index + offset) + 1) for offset in range(block_count)),
        stack_areas_sqm=stack_areas_sqm,
        floor_count=floor_count,
        price_factor=price_factor * random.lognormvariate(0, 0.07),
        yearly_drift=random.gauss(0, 0.009),
        # Rents vary less with age and tenure than prices do.
        rent_factor=price_factor**0.4 * random.lognormvariate(0, 0.06),
        sale_count=max(1, round(unit_count * sold_share)),
        rental_count=round(unit_count * rental_years * random.uniform(0.04, 0.16)),
        listing_count=round(unit_count * random.uniform(0, 0.025)),
        has_unit_records=not is_landed and random.random() < UNIT_RECORD_SHARE,
    )


def generate_projects(random: Random) -> Iterator[Project]:
    names = [pattern.format(stem) for pattern, stem in product(NAME_PATTERNS, NAME_STEMS)]
    random.shuffle(names)
    for district in DISTRICTS.values():
        for index in range(district.project_count):
            yield generate_project(random, name=names.pop(), district=district, index=index)
