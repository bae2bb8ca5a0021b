import type { DepartmentRead, Role, SessionTokens } from "@/api/generated/api.schemas";

import { ApiUser, callApi, createUniqueEmail, signInWithoutCode } from "./api";

/** Creates a facility that has only its admin, and returns the admin. */
export async function createFacility() {
  const email = createUniqueEmail();
  const { facilityCreationToken } = await signInWithoutCode(email);
  const body = {
    facilityCreationToken,
    name: "Liman Hospital",
    adminFullName: "Ayşe Yıldırım",
    leaveCounting: "calendar_days",
    language: "en",
  };
  return new ApiUser(email, await callApi<SessionTokens>("POST", "/facilities", body));
}

export async function createHospital() {
  const admin = await createFacility();

  async function createDepartment(name: string) {
    return (await admin.callApi<DepartmentRead>("POST", "/departments", { name, managerIds: [] }))
      .id;
  }

  async function inviteUser(fullName: string, departmentId: string | null, role: Role = "staff") {
    const email = createUniqueEmail();
    await admin.callApi("POST", "/staff", {
      email,
      fullName,
      departmentId,
      roles: [role],
      language: "en",
    });
    return ApiUser.signIn(email);
  }

  const departmentId = await createDepartment("Intensive Care");
  const otherDepartmentId = await createDepartment("Radiology");
  const [nurse, colleague, technician] = await Promise.all([
    inviteUser("Zeynep Aydın", departmentId),
    inviteUser("Mert Demir", departmentId),
    inviteUser("Okan Koç", null, "technician"),
  ]);
  // Invited last, so that her inbox does not start with the others joining.
  const manager = await inviteUser("Elif Kaya", departmentId, "manager");
  return {
    admin,
    manager,
    nurse,
    colleague,
    technician,
    departmentId,
    otherDepartmentId,
    inviteUser,
  };
}

export type Hospital = Awaited<ReturnType<typeof createHospital>>;
