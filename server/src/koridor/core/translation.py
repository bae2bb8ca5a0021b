from dataclasses import dataclass

from koridor.core.schemas import Language


@dataclass(frozen=True)
class Translation:
    turkish: str
    english: str

    def get_text(self, language: Language) -> str:
        return self.turkish if language == Language.TURKISH else self.english
