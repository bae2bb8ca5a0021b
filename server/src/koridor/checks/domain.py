from datetime import timedelta

from koridor.checks import queries
from koridor.checks.errors import CheckErrorCode
from koridor.checks.jobs import generate_occurrences
from koridor.checks.notification_kinds import TemplateNotification
from koridor.checks.personal_data import PERSONAL_DATA
from koridor.checks.router import router
from koridor.checks.service import release_templates
from koridor.core.domain import Domain, ScheduledJob

CHECKS_DOMAIN = Domain(
    routers=[router],
    error_codes=list(CheckErrorCode),
    jobs=[ScheduledJob(generate_occurrences, timedelta(minutes=1))],
    notification_kinds=list(TemplateNotification),
    personal_data=PERSONAL_DATA,
    department_dependents={"templates": queries.select_department_templates},
    team_dependents={"templates": queries.select_team_templates},
    deactivation_handlers=[release_templates],
)
