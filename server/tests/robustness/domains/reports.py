from tests.robustness.access_rules import (
    MANAGERS,
    Rule,
)

RULES = [
    Rule(
        "report: read",
        MANAGERS,
        operations=[
            "getTaskReport",
            "listTaskPerformance",
            "getMaintenanceCostReport",
            "getShiftFillReport",
            "getEfficiencyReport",
            "exportReport",
            "exportTimesheet",
        ],
    ),
]
