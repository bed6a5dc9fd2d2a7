"""Singapore's 28 postal districts and the postal sectors in each."""

from typing import NamedTuple


class District(NamedTuple):
    name: str
    sectors: tuple[str, ...]


DISTRICTS = {
    1: District("Raffles Place, Cecil, Marina", ("01", "02", "03", "04", "05", "06")),
    2: District("Anson, Tanjong Pagar", ("07", "08")),
    3: District("Queenstown, Tiong Bahru", ("14", "15", "16")),
    4: District("Telok Blangah, HarbourFront", ("09", "10")),
    5: District("Pasir Panjang, Clementi", ("11", "12", "13")),
    6: District("High Street, Beach Road", ("17",)),
    7: District("Middle Road, Golden Mile", ("18", "19")),
    8: District("Little India", ("20", "21")),
    9: District("Orchard, Cairnhill, River Valley", ("22", "23")),
    10: District("Bukit Timah, Holland Road, Tanglin", ("24", "25", "26", "27")),
    11: District("Watten Estate, Novena, Thomson", ("28", "29", "30")),
    12: District("Balestier, Toa Payoh, Serangoon", ("31", "32", "33")),
    13: District("MacPherson, Braddell", ("34", "35", "36", "37")),
    14: District("Geylang, Eunos", ("38", "39", "40", "41")),
    15: District("Katong, Joo Chiat, Amber Road", ("42", "43", "44", "45")),
    16: District("Bedok, Upper East Coast", ("46", "47", "48")),
    17: District("Loyang, Changi", ("49", "50", "81")),
    18: District("Tampines, Pasir Ris", ("51", "52")),
    19: District("Serangoon Garden, Hougang, Punggol", ("53", "54", "55", "82")),
    20: District("Bishan, Ang Mo Kio", ("56", "57")),
    21: District("Upper Bukit Timah, Ulu Pandan", ("58", "59")),
    22: District("Jurong", ("60", "61", "62", "63", "64")),
    23: District("Hillview, Bukit Panjang, Choa Chu Kang", ("65", "66", "67", "68")),
    24: District("Lim Chu Kang, Tengah", ("69", "70", "71")),
    25: District("Kranji, Woodgrove", ("72", "73")),
    26: District("Upper Thomson, Springleaf", ("77", "78")),
    27: District("Yishun, Sembawang", ("75", "76")),
    28: District("Seletar", ("79", "80")),
}

DISTRICT_BY_SECTOR = {
    sector: number for number, district in DISTRICTS.items() for sector in district.sectors
}
