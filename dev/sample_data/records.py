"""Generates each project's sales, rental contracts and listings.

Random draws depend on month indexes and never on the calendar, so the same projects have the
same records whichever month the data ends in.
"""

from datetime import date
from itertools import product
from random import Random

from dev.sample_data.models import (
    MONTH_COUNT,
    Listing,
    Market,
    Project,
    ProjectRecords,
    Rental,
    Sale,
    SaleType,
    Unit,
)
from dev.sample_data.named_projects import NAMED_PROJECTS
from dev.sample_data.prices import compute_monthly_rent, compute_price
from dev.sample_data.projects import generate_projects

SEED = 1965
LAST_MONTH = MONTH_COUNT - 1
DAYS_IN_SHORTEST_MONTH = 28
NEW_SALE_SHARE = 0.8
MEAN_MONTHS_TO_NEW_SALE = 7
MIN_HOLDING_MONTHS = 18
DISCOUNTED_SALE_SHARE = 0.012
BULK_SALE_UNIT_COUNT = 6


def list_units(project: Project) -> list[Unit]:
    stacks = list(enumerate(project.stack_areas_sqm, start=1))
    return [
        Unit(block, floor, stack, area_sqm)
        for block, floor, (stack, area_sqm) in product(project.blocks, project.floors, stacks)
    ]


def choose_day(random: Random) -> int:
    return random.randint(1, DAYS_IN_SHORTEST_MONTH)


def generate_sale(
    random: Random, project: Project, unit: Unit, month: int, sale_type: SaleType
) -> Sale:
    price = compute_price(project, unit, month) * random.lognormvariate(0, 0.032)
    if sale_type == "resale" and random.random() < DISCOUNTED_SALE_SHARE:
        price *= random.uniform(0.76, 0.84)
    return Sale(unit, month, choose_day(random), int(round(price, -3)), sale_type)


def generate_launch_sales(random: Random, project: Project, units: list[Unit]) -> list[Sale]:
    """Sell units from the developer once each, then sell some of them on."""
    new_sales = []
    for unit in random.sample(units, round(project.sale_count * NEW_SALE_SHARE)):
        month = project.launch_month + int(random.expovariate(1 / MEAN_MONTHS_TO_NEW_SALE))
        if month <= LAST_MONTH:
            new_sales.append(generate_sale(random, project, unit, month, "new"))

    later_sales = []
    for new_sale in new_sales[: round(project.sale_count * (1 - NEW_SALE_SHARE))]:
        month = new_sale.month + random.randint(MIN_HOLDING_MONTHS, 3 * MIN_HOLDING_MONTHS)
        if month <= LAST_MONTH:
            sale_type = "sub" if month < project.completion_month else "resale"
            later_sales.append(generate_sale(random, project, new_sale.unit, month, sale_type))
    return new_sales + later_sales


def generate_resales(random: Random, project: Project, units: list[Unit]) -> list[Sale]:
    """Sell a unit at most once a month; over the years some units sell repeatedly."""
    sale_indexes = random.sample(range(len(units) * MONTH_COUNT), project.sale_count)
    return [
        generate_sale(random, project, units[index // MONTH_COUNT], index % MONTH_COUNT, "resale")
        for index in sale_indexes
    ]


def generate_bulk_sale(random: Random, project: Project, units: list[Unit]) -> Sale:
    sale = generate_sale(random, project, random.choice(units), LAST_MONTH - 2, "resale")
    return sale._replace(
        unit=sale.unit._replace(area_sqm=sale.unit.area_sqm * BULK_SALE_UNIT_COUNT),
        price=sale.price * BULK_SALE_UNIT_COUNT,
        unit_count=BULK_SALE_UNIT_COUNT,
    )


def generate_rental(random: Random, project: Project) -> Rental:
    month = random.randint(max(project.completion_month, 0), LAST_MONTH)
    area_sqm = random.choice(project.stack_areas_sqm)
    rent = compute_monthly_rent(project, area_sqm, month) * random.lognormvariate(0, 0.07)
    return Rental(month, area_sqm, round(rent / 50) * 50)


def generate_listing(random: Random, project: Project, unit: Unit) -> Listing:
    asking_price = compute_price(project, unit, LAST_MONTH) * random.uniform(0.96, 1.14)
    return Listing(choose_day(random), unit.area_sqm, int(round(asking_price, -4)))


def generate_records(project: Project) -> ProjectRecords:
    # One generator per project, so that a change to one project leaves the others as they are.
    random = Random(f"{SEED} {project.name}")
    units = list_units(project)
    if project.launch_month >= 0:
        sales = generate_launch_sales(random, project, units)
    else:
        sales = generate_resales(random, project, units)
    if project.has_bulk_sale:
        sales.append(generate_bulk_sale(random, project, units))
    rentals = [generate_rental(random, project) for _ in range(project.rental_count)]
    listed_units = random.sample(units, project.listing_count)
    listings = [generate_listing(random, project, unit) for unit in listed_units]
    return ProjectRecords(project, sales, rentals, listings)


def generate_market(*, today: date) -> Market:
    projects = [*NAMED_PROJECTS, *generate_projects(Random(SEED))]
    return Market(today, [generate_records(project) for project in projects])
