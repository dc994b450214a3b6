from functools import lru_cache

import pygeohash

SEARCH_RADIUS_KM = 25
# Nearer to a pole, the radius would cover tens of thousands of cells.
MAX_SEARCH_LATITUDE = 84


@lru_cache(maxsize=512)
def find_nearby_cells(geohash: str) -> dict[str, float]:
    """Maps each cell within SEARCH_RADIUS_KM to its distance in km, nearest first."""
    latitude, longitude = pygeohash.decode(geohash)
    if abs(latitude) > MAX_SEARCH_LATITUDE:
        return {geohash: 0}
    cells = pygeohash.geohashes_in_radius(
        latitude, longitude, SEARCH_RADIUS_KM * 1000, precision=len(geohash)
    )
    distances = sorted(
        (pygeohash.geohash_haversine_distance(geohash, cell) / 1000, cell)
        for cell in cells
    )
    return {
        cell: distance_km
        for distance_km, cell in distances
        if distance_km <= SEARCH_RADIUS_KM
    }
