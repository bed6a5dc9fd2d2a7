"""Bodies of the saved filter endpoints."""

from pydantic import ConfigDict

from storeyline.metrics.periods import Period
from storeyline.rankings.parameters import Criterion, Preset, RankingCriteria, ShortlistRank
from storeyline.schemas import ApiModel
from storeyline.sync.schemas import LiveRecord, RecordName, RecordWrite


class FilterCriteria(RankingCriteria):
    """The query parameters of /shortlist, except the preset and the period."""

    # Ignoring a misspelt key would silently widen the filter.
    model_config = ConfigDict(extra="forbid")

    rank: Criterion[ShortlistRank] = None


class SavedFilterContent(ApiModel):
    name: RecordName
    preset: Preset | None
    criteria: FilterCriteria
    period_months: Period


class SavedFilterWrite(SavedFilterContent, RecordWrite):
    preset: Preset | None = None


class SavedFilter(SavedFilterContent, LiveRecord):
    pass
