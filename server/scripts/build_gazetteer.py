"""Regenerates storeyline/gazetteer/places.csv from the publishers' files.

Usage: python scripts/build_gazetteer.py GAZETTEER_DIRECTORY POSTAL_CODES_CSV
docs/measures.md lists the input files.
"""

import csv
import json
import re
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import numpy as np
import typer

from storeyline.gazetteer.districts import DISTRICT_BY_SECTOR, DISTRICTS
from storeyline.gazetteer.places import PLACES_PATH

# name, kind, detail, and the position as (lng, lat).
PlaceRow = tuple[str, str, str, np.ndarray]

# LTA's file names these three stations by their line code.
STATION_NAMES_BY_CODE = {
    "CC9": "PAYA LEBAR MRT STATION",
    "DT4": "HUME MRT STATION",
    "DT18": "TELOK AYER MRT STATION",
}
SPELLINGS = {
    "And": "and",
    "By": "by",
    "Chij": "CHIJ",
    "Harbourfront": "HarbourFront",
    "Lrt": "LRT",
    "Macpherson": "MacPherson",
    "Mrt": "MRT",
    "Of": "of",
    "One-north": "one-north",
    "Anglo-chinese": "Anglo-Chinese",
}


def format_name(name: str) -> str:
    def format_word(match: re.Match[str]) -> str:
        word = match[0].capitalize()
        if word == "The" and match.start() > 0:
            return "the"
        return SPELLINGS.get(word) or "-".join(map(str.capitalize, word.split("-")))

    return re.sub(r"[A-Za-z'-]+", format_word, " ".join(name.split()))


def read_features(path: Path) -> list[dict[str, Any]]:
    return json.loads(path.read_bytes())["features"]


def read_csv_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


def compute_centroid(geometry: dict[str, Any]) -> np.ndarray:
    """Return the centroid of the geometry's largest polygon, by the shoelace formula."""
    coordinates = geometry["coordinates"]
    candidates = []
    for polygon in coordinates if geometry["type"] == "MultiPolygon" else [coordinates]:
        origin = np.array(polygon[0][0][:2])
        ring = np.array(polygon[0])[:, :2] - origin
        cross = ring[:-1, 0] * ring[1:, 1] - ring[1:, 0] * ring[:-1, 1]
        centroid = origin + cross @ (ring[:-1] + ring[1:]) / (3 * cross.sum())
        candidates.append((abs(cross.sum()), centroid))
    return max(candidates, key=lambda candidate: candidate[0])[1]


def list_areas(directory: Path) -> Iterator[PlaceRow]:
    for feature in read_features(directory / "ura_planning_area_boundary.geojson"):
        name, region = (feature["properties"][key] for key in ("PLN_AREA_N", "REGION_N"))
        centroid = compute_centroid(feature["geometry"])
        yield format_name(name), "planningArea", format_name(region), centroid
    for feature in read_features(directory / "subzones.geojson"):
        name, area = (feature["properties"][key] for key in ("SUBZONE_N", "PLN_AREA_N"))
        if name != area:
            centroid = compute_centroid(feature["geometry"])
            yield format_name(name), "subzone", format_name(area), centroid


def list_stations(directory: Path) -> Iterator[PlaceRow]:
    exits_by_station = defaultdict(list)
    for feature in read_features(directory / "mrt_exits.geojson"):
        name = feature["properties"]["STATION_NA"]
        name = STATION_NAMES_BY_CODE.get(name, name).removesuffix(" STATION")
        exits_by_station[name].append(feature["geometry"]["coordinates"][:2])
    for name, exits in exits_by_station.items():
        kind = "lrtStation" if name.endswith("LRT") else "mrtStation"
        yield format_name(name), kind, "", np.mean(exits, axis=0)


def list_primary_schools(directory: Path) -> Iterator[PlaceRow]:
    for row in read_csv_rows(directory / "schools.csv"):
        if row["mainlevel_code"] == "PRIMARY" or "(P1" in row["mainlevel_code"]:
            # MOE's file drops the leading zero of a postal code.
            address = f"{format_name(row['address'])}, {row['postal_code'].zfill(6)}"
            position = np.array([float(row["lon"]), float(row["lat"])])
            yield format_name(row["school_name"]), "primarySchool", address, position


def list_sectors(postal_codes_path: Path) -> Iterator[PlaceRow]:
    positions_by_sector = defaultdict(list)
    for row in read_csv_rows(postal_codes_path):
        positions_by_sector[row["postal_code"][:2]].append((float(row["lng"]), float(row["lat"])))
    for sector, district in DISTRICT_BY_SECTOR.items():
        centre = np.median(positions_by_sector[sector], axis=0)
        yield f"Postal sector {sector}", "postalSector", DISTRICTS[district].name, centre


def build_gazetteer(gazetteer_directory: Path, postal_codes_path: Path) -> None:
    rows = [
        *list_areas(gazetteer_directory),
        *list_stations(gazetteer_directory),
        *list_primary_schools(gazetteer_directory),
        *list_sectors(postal_codes_path),
    ]
    with PLACES_PATH.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["name", "kind", "detail", "lat", "lng"])
        for name, kind, detail, (lng, lat) in sorted(rows, key=lambda row: (row[1], row[0])):
            writer.writerow([name, kind, detail, f"{lat:.5f}", f"{lng:.5f}"])


if __name__ == "__main__":
    typer.run(build_gazetteer)
