"""The rules that portfolios and saved filters share. Each test runs against both."""

from collections import Counter
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from itertools import permutations
from uuid import uuid4

import pytest
from sqlalchemy import text

from storeyline.sync.service import MAX_TOMBSTONE_COUNT
from tests.support import build_filter, build_portfolio, build_timestamp, run_concurrently, sign_in

RECORD_ID = "6f1c1f0e-8a43-4b7c-9d55-0c2f6f3f7a01"
BODY_BUILDERS = {"portfolios": build_portfolio, "filters": build_filter}


@dataclass
class RecordClient:
    client: object
    collection: str
    headers: dict

    def put_record(self, seconds=0, record_id=RECORD_ID, **fields):
        body = BODY_BUILDERS[self.collection](**{"updatedAt": build_timestamp(seconds)} | fields)
        return self.client.put(f"/{self.collection}/{record_id}", json=body, headers=self.headers)

    def delete_record(self, seconds=0, record_id=RECORD_ID, **fields):
        params = {"updatedAt": build_timestamp(seconds)} | fields
        path = f"/{self.collection}/{record_id}"
        return self.client.delete(path, params=params, headers=self.headers)

    def list_records(self):
        return self.client.get(f"/{self.collection}", headers=self.headers).json()

    def list_names(self):
        return [item["name"] for item in self.list_records()["items"]]


@pytest.fixture(params=BODY_BUILDERS)
def collection(request):
    return request.param


@pytest.fixture
def records(client, collection, auth_headers):
    return RecordClient(client, collection, auth_headers)


@pytest.fixture
def other_user_records(records, client, mailbox):
    return replace(records, headers=sign_in(client, mailbox, "agent@example.com"))


@pytest.fixture
def isolated_records(isolated_client, collection, mailbox):
    return RecordClient(isolated_client, collection, sign_in(isolated_client, mailbox))


def copy_stored_row(connection, copy_count):
    """Copy the only stored row, giving each copy a later updated_at."""
    connection.execute(
        text("""
            INSERT INTO synced_records
                (owner_id, collection, id, content, created_at, updated_at, mutation_id)
            SELECT owner_id, collection, gen_random_uuid(), content, created_at,
                updated_at + n * interval '1 ms', mutation_id
            FROM synced_records, generate_series(1, :copy_count) AS n
        """),
        {"copy_count": copy_count},
    )


def test_written_record_is_listed(records):
    record = records.put_record(mutationId="m1").json()

    assert records.list_records()["items"] == [record]
    assert (record["id"], record["isDeleted"], record["mutationId"]) == (RECORD_ID, False, "m1")


def test_later_write_wins(records):
    records.put_record(1, name="Earlier")

    assert records.put_record(2, name="Later").json()["name"] == "Later"


def test_earlier_write_returns_the_winner(records):
    records.put_record(2, name="Later")

    assert records.put_record(1, name="Earlier").json()["name"] == "Later"


@pytest.mark.parametrize(("lower_id", "higher_id"), [("a", "b"), ("Z", "a"), (None, "-")])
def test_equal_timestamps_are_ordered_by_mutation_id(records, lower_id, higher_id):
    records.put_record(name="Lower", mutationId=lower_id)
    records.put_record(name="Higher", mutationId=higher_id)
    records.put_record(name="Lower", mutationId=lower_id)

    assert records.list_names() == ["Higher"]


def test_repeated_version_changes_nothing(records):
    first = records.put_record(name="First", mutationId="m1").json()

    assert records.put_record(name="Retry", mutationId="m1").json() == first


def test_every_arrival_order_gives_the_same_winner(records):
    writes = [(records.put_record, 1, "z"), (records.delete_record, 2, "a")]
    writes.append((records.put_record, 2, "b"))
    for ordered_writes in permutations(writes):
        record_id = uuid4()
        for write, seconds, mutation_id in ordered_writes:
            write(seconds, record_id, mutationId=mutation_id)

    assert [item["mutationId"] for item in records.list_records()["items"]] == ["b"] * 6


def test_concurrent_writes_keep_the_latest(isolated_records):
    run_concurrently(lambda index: isolated_records.put_record(index, name=f"v{index}"), range(12))

    assert isolated_records.list_names() == ["v11"]


def test_delete_leaves_a_tombstone(records):
    records.put_record(1)

    tombstone = records.delete_record(2, mutationId="m2").json()

    listing = records.list_records()
    assert (listing["items"], listing["tombstones"]) == ([], [tombstone])
    assert tombstone == {
        "id": RECORD_ID,
        "isDeleted": True,
        "updatedAt": build_timestamp(2),
        "mutationId": "m2",
    }


def test_stale_write_does_not_restore_a_record_deleted_before_it_arrived(records):
    records.delete_record(2)

    assert records.put_record(1).json()["isDeleted"] is True


def test_stale_delete_returns_the_live_record(records):
    record = records.put_record(2).json()

    assert records.delete_record(1).json() == record


def test_later_write_restores_a_deleted_record(records):
    records.delete_record(1)
    records.put_record(2, name="Restored")

    assert records.list_names() == ["Restored"]


def test_edit_keeps_the_creation_time(records):
    records.put_record(5, createdAt=build_timestamp(1))

    assert records.put_record(9).json()["createdAt"] == build_timestamp(1)


def test_timestamp_is_returned_in_utc_milliseconds(records):
    record = records.put_record(updatedAt="2026-01-01T08:00:00.123999+08:00").json()

    assert record["updatedAt"] == "2026-01-01T00:00:00.123Z"


@pytest.mark.parametrize(
    "updated_at",
    ["2026-01-01T00:00:00", "0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00", "soon"],
)
def test_invalid_timestamp_is_refused(records, updated_at):
    assert records.put_record(updatedAt=updated_at).status_code == 422


@pytest.mark.parametrize("method_name", ["put_record", "delete_record"])
def test_fast_clock_is_refused_with_the_server_time(records, method_name):
    start_time = datetime.now(UTC).replace(microsecond=0)

    response = getattr(records, method_name)(
        updatedAt=(start_time + timedelta(minutes=6)).isoformat()
    )

    assert (response.status_code, response.json()["code"]) == (422, "clock_skew")
    assert start_time <= datetime.fromisoformat(response.json()["serverTime"]) <= datetime.now(UTC)


def test_clock_under_five_minutes_ahead_is_accepted(records):
    updated_at = datetime.now(UTC) + timedelta(minutes=4, seconds=59)

    assert records.put_record(updatedAt=updated_at.isoformat()).status_code == 200


@pytest.mark.parametrize("name", ["", "   ", "x" * 41, "a\0b", None, 7])
def test_invalid_name_changes_nothing(records, name):
    records.put_record(1, name="Kept")

    assert records.put_record(2, name=name).status_code == 422
    assert records.list_names() == ["Kept"]


@pytest.mark.parametrize("name", ["x" * 40, "🏠" * 40, "<b>'; DROP TABLE users; --"])
def test_name_is_stored_as_text_after_trimming(records, name):
    records.put_record(name=f" {name} ")

    assert records.list_names() == [name]


def test_duplicate_names_are_allowed(records):
    for _ in range(2):
        records.put_record(record_id=uuid4(), name="Family")

    assert records.list_names() == ["Family", "Family"]


def test_user_cannot_read_another_users_record(records, other_user_records):
    records.put_record(2, name="Private")

    assert other_user_records.list_names() == []
    assert other_user_records.put_record(1, name="Own").json()["name"] == "Own"


def test_user_cannot_overwrite_another_users_record(records, other_user_records):
    record = records.put_record(1).json()

    other_user_records.put_record(2, name="Overwritten", ownerId=record["ownerId"])

    assert records.list_records()["items"] == [record]


def test_user_cannot_delete_another_users_record(records, other_user_records):
    record = records.put_record(1).json()

    other_user_records.delete_record(2)

    assert records.list_records()["items"] == [record]


def test_collections_do_not_share_ids(client, auth_headers):
    portfolios, filters = (RecordClient(client, name, auth_headers) for name in BODY_BUILDERS)
    portfolios.put_record(1, name="Kept")

    filters.delete_record(2)

    assert portfolios.list_names() == ["Kept"]


def test_record_limit_holds_under_concurrent_writes(isolated_records, isolated_connection):
    isolated_records.put_record()
    copy_stored_row(isolated_connection, 497)

    responses = run_concurrently(lambda _: isolated_records.put_record(0, uuid4()), range(6))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 2, "record_limit_exceeded": 4}
    assert isolated_records.list_records()["totalCount"] == 500


def test_full_account_can_still_edit(records, session):
    records.put_record()
    copy_stored_row(session, 499)

    assert records.put_record(1, name="Edited").json()["name"] == "Edited"


def test_tombstones_do_not_count_against_the_record_limit(records, session):
    records.delete_record()
    copy_stored_row(session, 500)

    assert records.put_record(record_id=uuid4()).status_code == 200


def test_oldest_tombstone_is_dropped_past_the_tombstone_limit(records, session):
    records.delete_record()
    copy_stored_row(session, MAX_TOMBSTONE_COUNT - 1)

    records.delete_record(60, uuid4())

    tombstone_ids = [tombstone["id"] for tombstone in records.list_records()["tombstones"]]
    assert len(tombstone_ids) == MAX_TOMBSTONE_COUNT
    assert RECORD_ID not in tombstone_ids


def test_listing_query_count_does_not_grow_with_rows(records, session, executed_queries):
    records.put_record()
    copy_stored_row(session, 20)
    executed_queries.clear()

    records.list_records()

    assert len(executed_queries) == 2
