from koridor.core.personal_data import (
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
)
from koridor.files.models import File

PERSONAL_DATA = PersonalData(
    sections={"uploadedFiles": Section(File.uploader_id, is_private=True)},
    text_sources=[TextSource(File.uploader_id == STAFF_ID, [File.encrypted_name])],
    impersonal_columns=[File.mime_type],
)
