from koridor.checks.models import TaskTemplate
from koridor.core.personal_data import FACILITY_ID, PersonalData, Section, TextSource

PERSONAL_DATA = PersonalData(
    sections={
        "assignedTaskTemplates": Section(
            TaskTemplate.assignee_id, ("id", "department_id", "title")
        ),
        "editedTaskTemplates": Section(TaskTemplate.updated_by, ("id", "department_id", "title")),
    },
    text_sources=[
        TextSource(
            TaskTemplate.facility_id == FACILITY_ID,
            [TaskTemplate.title, TaskTemplate.description, TaskTemplate.checklist],
        )
    ],
    impersonal_columns=[TaskTemplate.schedule],
)
