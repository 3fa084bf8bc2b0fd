import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "users",
  "sites",
  "terminals",
  "sync",
  "employees",
  "punches",
  "timesheets",
  "visits",
  "invitations",
  "rollCalls",
  "photos",
  "audit",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      getRegistrationStatus: build.query<
        GetRegistrationStatusApiResponse,
        GetRegistrationStatusApiArg
      >({
        query: () => ({ url: `/auth/registration` }),
        providesTags: ["auth"],
      }),
      registerAdmin: build.mutation<
        RegisterAdminApiResponse,
        RegisterAdminApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/register`,
          method: "POST",
          body: queryArg.registrationRequest,
        }),
        invalidatesTags: [],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshTokens: build.mutation<
        RefreshTokensApiResponse,
        RefreshTokensApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/logout`,
          method: "POST",
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/change-password`,
          method: "POST",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/forgot-password`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/reset-password`,
          method: "POST",
          body: queryArg.passwordResetConfirmation,
        }),
        invalidatesTags: ["auth"],
      }),
      getCurrentUser: build.query<
        GetCurrentUserApiResponse,
        GetCurrentUserApiArg
      >({
        query: () => ({ url: `/users/me` }),
        providesTags: ["users"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: () => ({ url: `/users` }),
        providesTags: ["users"],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({
          url: `/users`,
          method: "POST",
          body: queryArg.userCreate,
        }),
        invalidatesTags: ["users"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["users"],
      }),
      removeUser: build.mutation<RemoveUserApiResponse, RemoveUserApiArg>({
        query: (queryArg) => ({
          url: `/users/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["users"],
      }),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: () => ({ url: `/sites` }),
        providesTags: ["sites"],
      }),
      createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          method: "POST",
          body: queryArg.siteCreate,
        }),
        invalidatesTags: ["sites"],
      }),
      getSite: build.query<GetSiteApiResponse, GetSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["sites"],
      }),
      updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.siteUpdate,
        }),
        invalidatesTags: ["sites"],
      }),
      pairTerminal: build.mutation<PairTerminalApiResponse, PairTerminalApiArg>(
        {
          query: (queryArg) => ({
            url: `/terminals`,
            method: "POST",
            body: queryArg.terminalCreate,
          }),
          invalidatesTags: ["terminals"],
        },
      ),
      listTerminals: build.query<ListTerminalsApiResponse, ListTerminalsApiArg>(
        {
          query: (queryArg) => ({
            url: `/terminals`,
            params: {
              siteId: queryArg.siteId,
            },
          }),
          providesTags: ["terminals"],
        },
      ),
      listLaggingTerminals: build.query<
        ListLaggingTerminalsApiResponse,
        ListLaggingTerminalsApiArg
      >({
        query: (queryArg) => ({
          url: `/terminals/lagging`,
          params: {
            siteId: queryArg.siteId,
          },
        }),
        providesTags: ["terminals"],
      }),
      reportTerminalStatus: build.mutation<
        ReportTerminalStatusApiResponse,
        ReportTerminalStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/terminals/status`,
          method: "POST",
          body: queryArg.terminalStatusReport,
        }),
        invalidatesTags: ["terminals"],
      }),
      updateTerminal: build.mutation<
        UpdateTerminalApiResponse,
        UpdateTerminalApiArg
      >({
        query: (queryArg) => ({
          url: `/terminals/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.terminalUpdate,
        }),
        invalidatesTags: ["terminals"],
      }),
      revokeTerminal: build.mutation<
        RevokeTerminalApiResponse,
        RevokeTerminalApiArg
      >({
        query: (queryArg) => ({
          url: `/terminals/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["terminals"],
      }),
      listTemplates: build.query<ListTemplatesApiResponse, ListTemplatesApiArg>(
        {
          query: (queryArg) => ({
            url: `/sites/${encodeURIComponent(String(queryArg.id))}/templates`,
            params: {
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["sync"],
        },
      ),
      getKioskData: build.query<GetKioskDataApiResponse, GetKioskDataApiArg>({
        query: (queryArg) => ({
          url: `/sites/${encodeURIComponent(String(queryArg.id))}/kiosk-data`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["sync"],
      }),
      importEmployees: build.mutation<
        ImportEmployeesApiResponse,
        ImportEmployeesApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/import`,
          method: "POST",
          body: queryArg.bodyImportEmployees,
          params: {
            siteId: queryArg.siteId,
            dryRun: queryArg.dryRun,
            skipErrors: queryArg.skipErrors,
          },
        }),
        invalidatesTags: ["employees"],
      }),
      createEmployee: build.mutation<
        CreateEmployeeApiResponse,
        CreateEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees`,
          method: "POST",
          body: queryArg.employeeCreate,
        }),
        invalidatesTags: ["employees"],
      }),
      listEmployees: build.query<ListEmployeesApiResponse, ListEmployeesApiArg>(
        {
          query: (queryArg) => ({
            url: `/employees`,
            params: {
              siteId: queryArg.siteId,
              search: queryArg.search,
              filter: queryArg.filter,
              modelId: queryArg.modelId,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["employees"],
        },
      ),
      matchEmployeeFace: build.mutation<
        MatchEmployeeFaceApiResponse,
        MatchEmployeeFaceApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/face-match`,
          method: "POST",
          body: queryArg.faceMatchRequest,
        }),
        invalidatesTags: ["employees"],
      }),
      getEmployee: build.query<GetEmployeeApiResponse, GetEmployeeApiArg>({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["employees"],
      }),
      updateEmployee: build.mutation<
        UpdateEmployeeApiResponse,
        UpdateEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.employeeUpdate,
        }),
        invalidatesTags: ["employees"],
      }),
      deleteEmployee: build.mutation<
        DeleteEmployeeApiResponse,
        DeleteEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["employees"],
      }),
      listDepartments: build.query<
        ListDepartmentsApiResponse,
        ListDepartmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/departments`,
          params: {
            siteId: queryArg.siteId,
          },
        }),
        providesTags: ["employees"],
      }),
      listHosts: build.query<ListHostsApiResponse, ListHostsApiArg>({
        query: (queryArg) => ({
          url: `/hosts`,
          params: {
            siteId: queryArg.siteId,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["employees"],
      }),
      submitPunchBatch: build.mutation<
        SubmitPunchBatchApiResponse,
        SubmitPunchBatchApiArg
      >({
        query: (queryArg) => ({
          url: `/punches/batch`,
          method: "POST",
          body: queryArg.punchBatch,
        }),
        invalidatesTags: ["punches"],
      }),
      listPunches: build.query<ListPunchesApiResponse, ListPunchesApiArg>({
        query: (queryArg) => ({
          url: `/punches`,
          params: {
            cursor: queryArg.cursor,
            siteId: queryArg.siteId,
            date: queryArg.date,
          },
        }),
        providesTags: ["punches"],
      }),
      addPunch: build.mutation<AddPunchApiResponse, AddPunchApiArg>({
        query: (queryArg) => ({
          url: `/punches`,
          method: "POST",
          body: queryArg.punchCreate,
        }),
        invalidatesTags: ["punches"],
      }),
      getPunch: build.query<GetPunchApiResponse, GetPunchApiArg>({
        query: (queryArg) => ({
          url: `/punches/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["punches"],
      }),
      editPunch: build.mutation<EditPunchApiResponse, EditPunchApiArg>({
        query: (queryArg) => ({
          url: `/punches/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.punchUpdate,
        }),
        invalidatesTags: ["punches"],
      }),
      voidPunch: build.mutation<VoidPunchApiResponse, VoidPunchApiArg>({
        query: (queryArg) => ({
          url: `/punches/${encodeURIComponent(String(queryArg.id))}/void`,
          method: "POST",
          body: queryArg.punchVoid,
        }),
        invalidatesTags: ["punches"],
      }),
      listAttendance: build.query<
        ListAttendanceApiResponse,
        ListAttendanceApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance`,
          params: {
            status: queryArg.status,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            siteId: queryArg.siteId,
            date: queryArg.date,
          },
        }),
        providesTags: ["punches"],
      }),
      getAttendanceSummary: build.query<
        GetAttendanceSummaryApiResponse,
        GetAttendanceSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/summary`,
          params: {
            siteId: queryArg.siteId,
            date: queryArg.date,
          },
        }),
        providesTags: ["punches"],
      }),
      getEmployeeDay: build.query<
        GetEmployeeDayApiResponse,
        GetEmployeeDayApiArg
      >({
        query: (queryArg) => ({
          url: `/attendance/employees/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ["punches"],
      }),
      listTimesheets: build.query<
        ListTimesheetsApiResponse,
        ListTimesheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets`,
          params: {
            search: queryArg.search,
            needsReview: queryArg.needsReview,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            siteId: queryArg.siteId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            department: queryArg.department,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["timesheets"],
      }),
      getTimesheetSummary: build.query<
        GetTimesheetSummaryApiResponse,
        GetTimesheetSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/summary`,
          params: {
            siteId: queryArg.siteId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            department: queryArg.department,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["timesheets"],
      }),
      exportTimesheets: build.query<
        ExportTimesheetsApiResponse,
        ExportTimesheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/export`,
          params: {
            format: queryArg.format,
            siteId: queryArg.siteId,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            department: queryArg.department,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["timesheets"],
      }),
      createVisit: build.mutation<CreateVisitApiResponse, CreateVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          method: "POST",
          body: queryArg.visitCreate,
        }),
        invalidatesTags: ["visits"],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          params: {
            siteId: queryArg.siteId,
            status: queryArg.status,
            date: queryArg.date,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["visits"],
      }),
      exportVisits: build.query<ExportVisitsApiResponse, ExportVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits/export`,
          params: {
            siteId: queryArg.siteId,
            status: queryArg.status,
            date: queryArg.date,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            search: queryArg.search,
            format: queryArg.format,
          },
        }),
        providesTags: ["visits"],
      }),
      lookUpVisit: build.mutation<LookUpVisitApiResponse, LookUpVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/lookup`,
          method: "POST",
          body: queryArg.codeLookup,
        }),
        invalidatesTags: ["visits"],
      }),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["visits"],
      }),
      verifyVisit: build.mutation<VerifyVisitApiResponse, VerifyVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/verify`,
          method: "POST",
          body: queryArg.visitVerification,
        }),
        invalidatesTags: ["visits"],
      }),
      rejectVisit: build.mutation<RejectVisitApiResponse, RejectVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: "POST",
          body: queryArg.visitRejection,
        }),
        invalidatesTags: ["visits"],
      }),
      checkOutVisit: build.mutation<
        CheckOutVisitApiResponse,
        CheckOutVisitApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/checkout`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["visits"],
      }),
      previewErasure: build.query<
        PreviewErasureApiResponse,
        PreviewErasureApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/erasure`,
        }),
        providesTags: ["visits"],
      }),
      eraseVisitor: build.mutation<EraseVisitorApiResponse, EraseVisitorApiArg>(
        {
          query: (queryArg) => ({
            url: `/visits/${encodeURIComponent(String(queryArg.id))}/erasure`,
            method: "POST",
            body: queryArg.visitorErasure,
          }),
          invalidatesTags: ["visits"],
        },
      ),
      createInvitation: build.mutation<
        CreateInvitationApiResponse,
        CreateInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations`,
          method: "POST",
          body: queryArg.invitationCreate,
        }),
        invalidatesTags: ["invitations"],
      }),
      listInvitations: build.query<
        ListInvitationsApiResponse,
        ListInvitationsApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations`,
          params: {
            siteId: queryArg.siteId,
            status: queryArg.status,
            excludeUsed: queryArg.excludeUsed,
            search: queryArg.search,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["invitations"],
      }),
      lookUpInvitation: build.mutation<
        LookUpInvitationApiResponse,
        LookUpInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations/lookup`,
          method: "POST",
          body: queryArg.codeLookup,
        }),
        invalidatesTags: ["invitations"],
      }),
      resendInvitation: build.mutation<
        ResendInvitationApiResponse,
        ResendInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.id))}/resend`,
          method: "POST",
        }),
        invalidatesTags: ["invitations"],
      }),
      cancelInvitation: build.mutation<
        CancelInvitationApiResponse,
        CancelInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["invitations"],
      }),
      eraseInvitee: build.mutation<EraseInviteeApiResponse, EraseInviteeApiArg>(
        {
          query: (queryArg) => ({
            url: `/invitations/${encodeURIComponent(String(queryArg.id))}/erasure`,
            method: "POST",
          }),
          invalidatesTags: ["invitations"],
        },
      ),
      getPresence: build.query<GetPresenceApiResponse, GetPresenceApiArg>({
        query: (queryArg) => ({
          url: `/sites/${encodeURIComponent(String(queryArg.id))}/presence`,
        }),
        providesTags: ["rollCalls"],
      }),
      getLatestMarks: build.query<
        GetLatestMarksApiResponse,
        GetLatestMarksApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${encodeURIComponent(String(queryArg.id))}/roll-call-marks`,
        }),
        providesTags: ["rollCalls"],
      }),
      updateRollCall: build.mutation<
        UpdateRollCallApiResponse,
        UpdateRollCallApiArg
      >({
        query: (queryArg) => ({
          url: `/roll-calls/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.rollCallUpdate,
        }),
        invalidatesTags: ["rollCalls"],
      }),
      getRollCall: build.query<GetRollCallApiResponse, GetRollCallApiArg>({
        query: (queryArg) => ({
          url: `/roll-calls/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["rollCalls"],
      }),
      listRollCalls: build.query<ListRollCallsApiResponse, ListRollCallsApiArg>(
        {
          query: (queryArg) => ({
            url: `/roll-calls`,
            params: {
              siteId: queryArg.siteId,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["rollCalls"],
        },
      ),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos`,
          method: "POST",
          body: queryArg.bodyUploadPhoto,
        }),
        invalidatesTags: ["photos"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoKey))}`,
        }),
        providesTags: ["photos"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-entries`,
          params: {
            siteId: queryArg.siteId,
            category: queryArg.category,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["audit"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type GetRegistrationStatusApiResponse =
  /** status 200 Successful Response */ RegistrationStatus;
export type GetRegistrationStatusApiArg = void;
export type RegisterAdminApiResponse =
  /** status 201 Successful Response */ AuthResponse;
export type RegisterAdminApiArg = {
  registrationRequest: RegistrationRequest;
};
export type LogInApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type RefreshTokensApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse =
  /** status 200 Successful Response */ AuthResponse;
export type ResetPasswordApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type GetCurrentUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetCurrentUserApiArg = void;
export type ListUsersApiResponse =
  /** status 200 Successful Response */ UserPage;
export type ListUsersApiArg = void;
export type CreateUserApiResponse =
  /** status 201 Successful Response */ UserResponse;
export type CreateUserApiArg = {
  userCreate: UserCreate;
};
export type UpdateUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type UpdateUserApiArg = {
  id: string;
  userUpdate: UserUpdate;
};
export type RemoveUserApiResponse = unknown;
export type RemoveUserApiArg = {
  id: string;
};
export type ListSitesApiResponse =
  /** status 200 Successful Response */ SitePage;
export type ListSitesApiArg = void;
export type CreateSiteApiResponse =
  /** status 201 Successful Response */ SiteResponse;
export type CreateSiteApiArg = {
  siteCreate: SiteCreate;
};
export type GetSiteApiResponse =
  /** status 200 Successful Response */ SiteResponse;
export type GetSiteApiArg = {
  id: string;
};
export type UpdateSiteApiResponse =
  /** status 200 Successful Response */ SiteResponse;
export type UpdateSiteApiArg = {
  id: string;
  siteUpdate: SiteUpdate;
};
export type PairTerminalApiResponse =
  /** status 201 Successful Response */ PairingResponse;
export type PairTerminalApiArg = {
  terminalCreate: TerminalCreate;
};
export type ListTerminalsApiResponse =
  /** status 200 Successful Response */ TerminalPage;
export type ListTerminalsApiArg = {
  siteId: string;
};
export type ListLaggingTerminalsApiResponse =
  /** status 200 Successful Response */ LaggingTerminalPage;
export type ListLaggingTerminalsApiArg = {
  siteId: string;
};
export type ReportTerminalStatusApiResponse =
  /** status 200 Successful Response */ TerminalStatusReceipt;
export type ReportTerminalStatusApiArg = {
  terminalStatusReport: TerminalStatusReport;
};
export type UpdateTerminalApiResponse =
  /** status 200 Successful Response */ TerminalResponse;
export type UpdateTerminalApiArg = {
  id: string;
  terminalUpdate: TerminalUpdate;
};
export type RevokeTerminalApiResponse = unknown;
export type RevokeTerminalApiArg = {
  id: string;
};
export type ListTemplatesApiResponse =
  /** status 200 Successful Response */ TemplatePage;
export type ListTemplatesApiArg = {
  id: string;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
};
export type GetKioskDataApiResponse =
  /** status 200 Successful Response */ KioskDataPage;
export type GetKioskDataApiArg = {
  id: string;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
};
export type ImportEmployeesApiResponse =
  /** status 200 Successful Response */ ImportResult;
export type ImportEmployeesApiArg = {
  siteId: string;
  dryRun: boolean;
  skipErrors?: boolean;
  bodyImportEmployees: BodyImportEmployees;
};
export type CreateEmployeeApiResponse =
  /** status 201 Successful Response */ EmployeeResponse;
export type CreateEmployeeApiArg = {
  employeeCreate: EmployeeCreate;
};
export type ListEmployeesApiResponse =
  /** status 200 Successful Response */ EmployeePage;
export type ListEmployeesApiArg = {
  siteId: string;
  search?: string;
  filter?: EmployeeFilter;
  /** Templates of another model count as `noFace` */
  modelId?: string | null;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
};
export type MatchEmployeeFaceApiResponse =
  /** status 200 Successful Response */ FaceMatchResult;
export type MatchEmployeeFaceApiArg = {
  faceMatchRequest: FaceMatchRequest;
};
export type GetEmployeeApiResponse =
  /** status 200 Successful Response */ EmployeeResponse;
export type GetEmployeeApiArg = {
  id: string;
};
export type UpdateEmployeeApiResponse =
  /** status 200 Successful Response */ EmployeeResponse;
export type UpdateEmployeeApiArg = {
  id: string;
  employeeUpdate: EmployeeUpdate;
};
export type DeleteEmployeeApiResponse = unknown;
export type DeleteEmployeeApiArg = {
  id: string;
};
export type ListDepartmentsApiResponse =
  /** status 200 Successful Response */ DepartmentPage;
export type ListDepartmentsApiArg = {
  siteId: string;
};
export type ListHostsApiResponse =
  /** status 200 Successful Response */ HostPage;
export type ListHostsApiArg = {
  siteId: string;
  search?: string;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
};
export type SubmitPunchBatchApiResponse =
  /** status 200 Successful Response */ PunchBatchResponse;
export type SubmitPunchBatchApiArg = {
  punchBatch: PunchBatch;
};
export type ListPunchesApiResponse =
  /** status 200 Successful Response */ PunchPage;
export type ListPunchesApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  siteId: string;
  date: string;
};
export type AddPunchApiResponse =
  /** status 201 Successful Response */ PunchDetail;
export type AddPunchApiArg = {
  punchCreate: PunchCreate;
};
export type GetPunchApiResponse =
  /** status 200 Successful Response */ PunchDetail;
export type GetPunchApiArg = {
  id: string;
};
export type EditPunchApiResponse =
  /** status 200 Successful Response */ PunchDetail;
export type EditPunchApiArg = {
  id: string;
  punchUpdate: PunchUpdate;
};
export type VoidPunchApiResponse =
  /** status 200 Successful Response */ PunchDetail;
export type VoidPunchApiArg = {
  id: string;
  punchVoid: PunchVoid;
};
export type ListAttendanceApiResponse =
  /** status 200 Successful Response */ EmployeeDayPage;
export type ListAttendanceApiArg = {
  status?: AttendanceStatus | null;
  search?: string;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
  siteId: string;
  date: string;
};
export type GetAttendanceSummaryApiResponse =
  /** status 200 Successful Response */ AttendanceSummary;
export type GetAttendanceSummaryApiArg = {
  siteId: string;
  date: string;
};
export type GetEmployeeDayApiResponse =
  /** status 200 Successful Response */ EmployeeDayDetail;
export type GetEmployeeDayApiArg = {
  id: string;
  date: string;
};
export type ListTimesheetsApiResponse =
  /** status 200 Successful Response */ TimesheetPage;
export type ListTimesheetsApiArg = {
  search?: string;
  needsReview?: boolean;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
  siteId: string;
  startDate: string;
  /** Inclusive */
  endDate: string;
  /** Empty selects employees without a department */
  department?: string | null;
  employeeId?: string | null;
};
export type GetTimesheetSummaryApiResponse =
  /** status 200 Successful Response */ TimesheetSummary;
export type GetTimesheetSummaryApiArg = {
  siteId: string;
  startDate: string;
  /** Inclusive */
  endDate: string;
  /** Empty selects employees without a department */
  department?: string | null;
  employeeId?: string | null;
};
export type ExportTimesheetsApiResponse =
  /** status 200 The exported file */ Blob;
export type ExportTimesheetsApiArg = {
  format: ExportFormat;
  siteId: string;
  startDate: string;
  /** Inclusive */
  endDate: string;
  /** Empty selects employees without a department */
  department?: string | null;
  employeeId?: string | null;
};
export type CreateVisitApiResponse =
  /** status 201 Successful Response */ VisitResponse;
export type CreateVisitApiArg = {
  visitCreate: VisitCreate;
};
export type ListVisitsApiResponse =
  /** status 200 Successful Response */ VisitPage;
export type ListVisitsApiArg = {
  siteId: string;
  status?: VisitStatus | null;
  /** Open at any time on this day */
  date?: string | null;
  /** First day of check-in */
  startDate?: string | null;
  /** Last day of check-in */
  endDate?: string | null;
  /** Name, company, host or visit code */
  search?: string;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
};
export type ExportVisitsApiResponse = /** status 200 The exported file */ Blob;
export type ExportVisitsApiArg = {
  siteId: string;
  status?: VisitStatus | null;
  /** Open at any time on this day */
  date?: string | null;
  /** First day of check-in */
  startDate?: string | null;
  /** Last day of check-in */
  endDate?: string | null;
  /** Name, company, host or visit code */
  search?: string;
  format: ExportFormat;
};
export type LookUpVisitApiResponse =
  /** status 200 Successful Response */ KioskVisit;
export type LookUpVisitApiArg = {
  codeLookup: CodeLookup;
};
export type GetVisitApiResponse =
  /** status 200 Successful Response */ VisitResponse;
export type GetVisitApiArg = {
  id: string;
};
export type VerifyVisitApiResponse =
  /** status 200 Successful Response */ VisitResponse;
export type VerifyVisitApiArg = {
  id: string;
  visitVerification: VisitVerification;
};
export type RejectVisitApiResponse =
  /** status 200 Successful Response */ VisitResponse;
export type RejectVisitApiArg = {
  id: string;
  visitRejection: VisitRejection;
};
export type CheckOutVisitApiResponse =
  /** status 200 Successful Response */ VisitResponse;
export type CheckOutVisitApiArg = {
  id: string;
  body: VisitCheckout | null;
};
export type PreviewErasureApiResponse =
  /** status 200 Successful Response */ ErasurePreview;
export type PreviewErasureApiArg = {
  id: string;
};
export type EraseVisitorApiResponse =
  /** status 200 Successful Response */ ErasureResult;
export type EraseVisitorApiArg = {
  id: string;
  visitorErasure: VisitorErasure;
};
export type CreateInvitationApiResponse =
  /** status 201 Successful Response */ InvitationResponse;
export type CreateInvitationApiArg = {
  invitationCreate: InvitationCreate;
};
export type ListInvitationsApiResponse =
  /** status 200 Successful Response */ InvitationPage;
export type ListInvitationsApiArg = {
  siteId: string;
  status?: InvitationStatus | null;
  excludeUsed?: boolean;
  /** Name or company */
  search?: string;
  /** Defaults to today when there is no `search` */
  startDate?: string | null;
  endDate?: string | null;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
};
export type LookUpInvitationApiResponse =
  /** status 200 Successful Response */ KioskInvitation;
export type LookUpInvitationApiArg = {
  codeLookup: CodeLookup;
};
export type ResendInvitationApiResponse =
  /** status 200 Successful Response */ InvitationResponse;
export type ResendInvitationApiArg = {
  id: string;
};
export type CancelInvitationApiResponse =
  /** status 200 Successful Response */ InvitationResponse;
export type CancelInvitationApiArg = {
  id: string;
};
export type EraseInviteeApiResponse = unknown;
export type EraseInviteeApiArg = {
  id: string;
};
export type GetPresenceApiResponse =
  /** status 200 Successful Response */ PresenceResponse;
export type GetPresenceApiArg = {
  id: string;
};
export type GetLatestMarksApiResponse =
  /** status 200 Successful Response */ LatestMarksResponse;
export type GetLatestMarksApiArg = {
  id: string;
};
export type UpdateRollCallApiResponse =
  /** status 200 Successful Response */ RollCallReceipt;
export type UpdateRollCallApiArg = {
  id: string;
  rollCallUpdate: RollCallUpdate;
};
export type GetRollCallApiResponse =
  /** status 200 Successful Response */ RollCallResponse;
export type GetRollCallApiArg = {
  id: string;
};
export type ListRollCallsApiResponse =
  /** status 200 Successful Response */ RollCallPage;
export type ListRollCallsApiArg = {
  siteId: string;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
};
export type UploadPhotoApiResponse =
  /** status 201 Successful Response */ PhotoResponse;
export type UploadPhotoApiArg = {
  bodyUploadPhoto: BodyUploadPhoto;
};
export type GetPhotoApiResponse = /** status 200 Successful Response */ Blob;
export type GetPhotoApiArg = {
  photoKey: string;
};
export type ListAuditEntriesApiResponse =
  /** status 200 Successful Response */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
  siteId?: string | null;
  category?: AuditCategory | null;
  /** `nextCursor` of the previous page */
  cursor?: string | null;
  limit?: number;
};
export type HealthResponse = {
  status: "ok";
};
export type ErrorResponse = {
  code: string;
  detail: string;
  field?: string | null;
};
export type RegistrationStatus = {
  isOpen: boolean;
  requiresSetupCode: boolean;
};
export type UserRole = "admin" | "receptionist";
export type UserResponse = {
  id: string;
  organisationId: string;
  name: string;
  email: string;
  role: UserRole;
  createdAt: string;
};
export type AuthResponse = {
  accessToken: string;
  refreshToken: string;
  user: UserResponse;
};
export type RegistrationRequest = {
  name: string;
  email: string;
  password: string;
  setupCode?: string | null;
};
export type LoginRequest = {
  email: string;
  password: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordResetConfirmation = {
  email: string;
  resetCode: string;
  newPassword: string;
};
export type UserPage = {
  items: UserResponse[];
  nextCursor: string | null;
};
export type UserCreate = {
  name: string;
  email: string;
  password: string;
  role: UserRole;
};
export type UserUpdate = {
  name?: string | null;
  role?: UserRole | null;
};
export type SiteResponse = {
  id: string;
  organisationId: string;
  organisationName: string;
  name: string;
  timeZone: string;
  codePrefix: string;
  matchThreshold: number;
  pinFallback: boolean;
  livenessEnabled: boolean;
  agreementText: string;
  agreementVersion: number;
};
export type SitePage = {
  items: SiteResponse[];
  nextCursor: string | null;
};
export type SiteCreate = {
  /** Required for the first site, and ignored afterwards */
  organisationName?: string | null;
  name: string;
  timeZone: string;
  codePrefix: string;
};
export type SiteUpdate = {
  organisationName?: string | null;
  name?: string | null;
  timeZone?: string | null;
  codePrefix?: string | null;
  matchThreshold?: number | null;
  pinFallback?: boolean | null;
  livenessEnabled?: boolean | null;
  agreementText?: string | null;
};
export type TerminalResponse = {
  id: string;
  label: string;
  lastSeenAt: string;
  isOnline: boolean;
  siteId: string;
  codeSuffix: string;
  pairedAt: string;
  appVersion: string | null;
  pendingCount: number;
  failedCount: number;
  /** It is offline, or it holds unsent punches or visits. */
  isBehind: boolean;
};
export type PairingResponse = {
  terminal: TerminalResponse;
  terminalToken: string;
};
export type TerminalCreate = {
  siteId: string;
  label: string;
  adminPinHash: string;
  /** The terminal that this tablet was before. It is revoked. */
  replacedTerminalId?: string | null;
};
export type TerminalPage = {
  items: TerminalResponse[];
  nextCursor: string | null;
};
export type LaggingTerminal = {
  id: string;
  label: string;
  lastSeenAt: string;
  isOnline: boolean;
};
export type LaggingTerminalPage = {
  items: LaggingTerminal[];
  nextCursor: string | null;
};
export type TerminalStatusReceipt = {
  serverTime: string;
};
export type TerminalStatusReport = {
  appVersion: string;
  pendingCount: number;
  failedCount: number;
  /** Punches or visits are unsent; photos aside. */
  hasUnsentRecords: boolean;
};
export type TerminalUpdate = {
  label?: string | null;
  adminPinHash?: string | null;
};
export type EmployeeTemplates = {
  employeeId: string;
  modelId: string | null;
  /** Empty when the terminal must delete them. */
  templates: string[];
};
export type TemplatePage = {
  /** Send it at once if `hasMore`, else at the next refresh. */
  nextCursor: string;
  hasMore: boolean;
  /** On the first page of a full sync, the number of records in all of its pages. The caller discards what it has cached. */
  fullSyncCount: number | null;
  items: EmployeeTemplates[];
};
export type KioskTerminal = {
  id: string;
  label: string;
  codeSuffix: string;
  adminPinHash: string;
};
export type PunchKind = "in" | "out";
export type RecentPunch = {
  id: string;
  kind: PunchKind;
  at: string;
};
export type KioskEmployee = {
  id: string;
  number: string;
  name: string;
  department: string | null;
  /** Null for someone who can host but not clock. */
  pinHash: string | null;
  hasOvernightShifts: boolean;
  /** The counted punches of the last 42 hours, and the last clock-out. */
  recentPunches: RecentPunch[];
};
export type KioskVisit = {
  id: string;
  code: string;
  visitorName: string;
  checkInAt: string;
  expiresAt: string;
  faceVector: string | null;
  modelId: string | null;
};
export type InvitationStatus = "expected" | "used" | "cancelled";
export type KioskInvitation = {
  id: string;
  code: string;
  status: InvitationStatus;
  date: string;
  scheduledAt: string;
  visitorName: string;
  company: string | null;
  hostEmployeeId: string;
  purpose: string;
};
export type KioskDataPage = {
  /** Send it at once if `hasMore`, else at the next refresh. */
  nextCursor: string;
  hasMore: boolean;
  /** On the first page of a full sync, the number of records in all of its pages. The caller discards what it has cached. */
  fullSyncCount: number | null;
  site: SiteResponse;
  terminal: KioskTerminal;
  employees: KioskEmployee[];
  removedEmployeeIds: string[];
  openVisits: KioskVisit[];
  closedVisitIds: string[];
  invitations: KioskInvitation[];
  removedInvitationIds: string[];
};
export type ImportAction = "create" | "update" | "unchanged" | "error";
export type ImportRowError =
  | "numberMissing"
  | "numberRepeated"
  | "numberInvalid"
  | "numberTooLong"
  | "nameMissing"
  | "nameInvalid"
  | "nameTooLong"
  | "departmentInvalid"
  | "departmentTooLong"
  | "emailInvalid"
  | "extraCells";
export type ImportRow = {
  rowNumber: number;
  number: string | null;
  name: string | null;
  department: string | null;
  email: string | null;
  action: ImportAction;
  error: ImportRowError | null;
  /** Set when the row renames an employee */
  previousName: string | null;
};
export type ImportResult = {
  rows: ImportRow[];
  /** Headings of the columns that were not read */
  ignoredColumns: string[];
};
export type BodyImportEmployees = {
  file: Blob;
};
export type EmployeeResponse = {
  id: string;
  siteId: string;
  number: string;
  name: string;
  department: string | null;
  email: string | null;
  active: boolean;
  hasOvernightShifts: boolean;
  /** Null until an imported person is enrolled */
  consentAt: string | null;
  consentVersion: number | null;
  /** Null when the employee has no templates */
  modelId: string | null;
};
export type EmployeeCreate = {
  number: string;
  name: string;
  department?: string | null;
  email?: string | null;
  siteId: string;
  pinHash: string;
  consentAt: string;
  consentVersion?: number;
  active?: boolean;
  hasOvernightShifts?: boolean;
  templates?: string[];
  modelId?: string | null;
};
export type EmployeeListItem = {
  id: string;
  siteId: string;
  number: string;
  name: string;
  department: string | null;
  email: string | null;
  active: boolean;
  hasOvernightShifts: boolean;
  /** Null until an imported person is enrolled */
  consentAt: string | null;
  consentVersion: number | null;
  /** Null when the employee has no templates */
  modelId: string | null;
  isClockedIn: boolean;
};
export type EmployeeCounts = {
  all: number;
  clockedIn: number;
  noFace: number;
  inactive: number;
};
export type EmployeePage = {
  items: EmployeeListItem[];
  nextCursor: string | null;
  counts: EmployeeCounts;
};
export type EmployeeFilter = "all" | "clockedIn" | "noFace" | "inactive";
export type FaceMatchResult = {
  employee: EmployeeResponse | null;
};
export type FaceMatchRequest = {
  siteId: string;
  templates: string[];
  modelId: string;
  excludedEmployeeId?: string | null;
};
export type EmployeeUpdate = {
  number?: string | null;
  name?: string | null;
  department?: string | null;
  email?: string | null;
  pinHash?: string | null;
  consentAt?: string | null;
  consentVersion?: number;
  active?: boolean | null;
  hasOvernightShifts?: boolean | null;
  /** Replaces the templates. An empty list withdraws face consent. */
  templates?: string[] | null;
  modelId?: string | null;
};
export type DepartmentPage = {
  items: string[];
  nextCursor: string | null;
};
export type Host = {
  id: string;
  name: string;
  department: string | null;
};
export type HostPage = {
  items: Host[];
  nextCursor: string | null;
};
export type PunchRejectionCode =
  | "employeeNotFound"
  | "employeeDeleted"
  | "employeeNotEnrolled"
  | "duplicatePunch"
  | "idConflict";
export type PunchResult = {
  id: string;
  status: "created" | "existing" | "rejected";
  code: PunchRejectionCode | null;
};
export type PunchBatchResponse = {
  /** One for each punch, in request order */
  results: PunchResult[];
};
export type TerminalPunch = {
  id: string;
  employeeId: string;
  kind: PunchKind;
  method: "face" | "pin";
  at: string;
  score?: number | null;
  /** The upload may follow later */
  photoKey?: string | null;
  /** The setting that the terminal applied; defaults to the employee's */
  hasOvernightShifts?: boolean | null;
  /** The terminal knows that its clock was reset */
  hasClockSkew?: boolean;
};
export type PunchBatch = {
  punches: TerminalPunch[];
};
export type PunchMethod = "face" | "pin" | "admin";
export type PunchFlag = "missingClockOut" | "missingClockIn" | "clockSkew";
export type PunchResponse = {
  employeeId: string;
  employeeNumber: string;
  /** "Removed employee" after deletion */
  employeeName: string;
  department: string | null;
  isEmployeeRemoved: boolean;
  id: string;
  terminalId: string | null;
  kind: PunchKind;
  method: PunchMethod;
  score: number | null;
  at: string;
  photoKey: string | null;
  editedBy: string | null;
  note: string | null;
  flags: PunchFlag[];
};
export type PunchPage = {
  items: PunchResponse[];
  nextCursor: string | null;
};
export type CorrectionAction = "added" | "edited" | "voided";
export type PunchCorrectionResponse = {
  id: string;
  action: CorrectionAction;
  correctedByName: string;
  correctedAt: string;
  note: string;
  kind: PunchKind;
  at: string;
  previousKind: PunchKind | null;
  previousAt: string | null;
  previousMethod: PunchMethod | null;
};
export type PunchDetail = {
  employeeId: string;
  employeeNumber: string;
  /** "Removed employee" after deletion */
  employeeName: string;
  department: string | null;
  isEmployeeRemoved: boolean;
  id: string;
  terminalId: string | null;
  kind: PunchKind;
  method: PunchMethod;
  score: number | null;
  at: string;
  photoKey: string | null;
  editedBy: string | null;
  note: string | null;
  flags: PunchFlag[];
  /** The day of the shift that the punch belongs to */
  workDate: string;
  terminalLabel: string | null;
  receivedAt: string;
  voidedAt: string | null;
  /** Oldest first */
  history: PunchCorrectionResponse[];
};
export type PunchCreate = {
  employeeId: string;
  kind: PunchKind;
  at: string;
  note: string;
};
export type PunchUpdate = {
  note: string;
  /** Setting it clears the clockSkew flag */
  at?: string | null;
  kind?: PunchKind | null;
};
export type PunchVoid = {
  note: string;
};
export type ShiftPunch = {
  id: string;
  kind: PunchKind;
  method: PunchMethod;
  at: string;
};
export type Shift = {
  clockIn: ShiftPunch | null;
  clockOut: ShiftPunch | null;
  minutes: number | null;
  flag: PunchFlag | null;
};
export type EmployeeDay = {
  employeeId: string;
  employeeNumber: string;
  /** "Removed employee" after deletion */
  employeeName: string;
  department: string | null;
  isEmployeeRemoved: boolean;
  workedMinutes: number;
  shifts: Shift[];
};
export type EmployeeDayPage = {
  items: EmployeeDay[];
  nextCursor: string | null;
};
export type AttendanceStatus = "needsReview" | "clockedIn" | "absent";
export type AttendanceSummary = {
  presentCount: number;
  /** Active, enrolled employees without a punch */
  absentCount: number;
  /** Employees whose shift of this day is in progress */
  clockedInCount: number;
  /** Employees with a flagged punch */
  reviewCount: number;
  workedMinutes: number;
  punchCount: number;
  facePunchCount: number;
};
export type EmployeeDayDetail = {
  employeeId: string;
  employeeNumber: string;
  /** "Removed employee" after deletion */
  employeeName: string;
  department: string | null;
  isEmployeeRemoved: boolean;
  workedMinutes: number;
  shifts: Shift[];
  hasOvernightShifts: boolean;
  voidedPunches: ShiftPunch[];
};
export type TimesheetDay = {
  date: string;
  workedMinutes: number;
  flags: PunchFlag[];
};
export type Timesheet = {
  employeeId: string;
  employeeNumber: string;
  /** "Removed employee" after deletion */
  employeeName: string;
  department: string | null;
  isEmployeeRemoved: boolean;
  totalMinutes: number;
  /** The days that have a shift or a flagged punch */
  days: TimesheetDay[];
};
export type TimesheetPage = {
  items: Timesheet[];
  nextCursor: string | null;
};
export type DayTotal = {
  date: string;
  workedMinutes: number;
  flaggedPunchCount: number;
};
export type DepartmentTotal = {
  totalMinutes: number;
  /** Employees with a shift or a flagged punch */
  employeeCount: number;
  flaggedPunchCount: number;
  department: string | null;
};
export type TimesheetSummary = {
  totalMinutes: number;
  /** Employees with a shift or a flagged punch */
  employeeCount: number;
  flaggedPunchCount: number;
  /** Per employee and day with a finished shift */
  averageDayMinutes: number;
  /** Every day of the range */
  days: DayTotal[];
  /** Most minutes first */
  departments: DepartmentTotal[];
};
export type ExportFormat = "csv" | "xlsx";
export type VisitorResponse = {
  id: string;
  /** Null once erased */
  name: string | null;
  company: string | null;
  phone: string | null;
  photoKey: string | null;
  erasedAt: string | null;
};
export type VisitStatus =
  "pending" | "verified" | "rejected" | "onSite" | "checkedOut" | "expired";
export type IdType = "passport" | "nationalId" | "driving" | "other";
export type VisitResponse = {
  id: string;
  siteId: string;
  visitorId: string;
  visitor: VisitorResponse;
  hostEmployeeId: string;
  /** Null for a removed employee */
  hostName: string | null;
  purpose: string | null;
  code: string;
  status: VisitStatus;
  invitedAt: string | null;
  invitedByName: string | null;
  terminalLabel: string;
  agreementAcceptedAt: string;
  agreementVersion: number;
  checkInAt: string;
  expiresAt: string;
  verifiedAt: string | null;
  verifiedBy: string | null;
  verifiedByName: string | null;
  idType: IdType | null;
  idLast4: string | null;
  rejectedAt: string | null;
  rejectedByName: string | null;
  rejectReason: string | null;
  checkOutAt: string | null;
  /** Null for a checkout at a terminal */
  checkedOutByName: string | null;
};
export type VisitorCreate = {
  name: string;
  company?: string | null;
  phone?: string | null;
  /** The upload may follow later */
  photoKey?: string | null;
  faceVector?: string | null;
  /** The model that made `faceVector` */
  modelId?: string | null;
};
export type VisitCreate = {
  id: string;
  visitor: VisitorCreate;
  hostEmployeeId: string;
  purpose: string;
  checkInAt: string;
  agreementAcceptedAt: string;
  agreementVersion?: number | null;
  /** The code that an offline terminal has already shown */
  code?: string | null;
  invitationId?: string | null;
};
export type VisitPage = {
  items: VisitResponse[];
  nextCursor: string | null;
};
export type CodeLookup = {
  /** Case, spaces and hyphens are ignored */
  code: string;
};
export type VisitVerification = {
  idType: IdType;
  idLast4: string;
};
export type VisitRejection = {
  reason: string;
};
export type VisitCheckout = {
  /** Limited to the interval from check-in to the present */
  checkOutAt?: string | null;
};
export type ErasurePreview = {
  /** Other visits with the same name and company */
  otherVisitCount: number;
};
export type ErasureResult = {
  erasedVisitCount: number;
};
export type VisitorErasure = {
  /** Also erase visits with the same name and company */
  includeOtherVisits?: boolean;
};
export type InvitationResponse = {
  id: string;
  siteId: string;
  code: string;
  status: InvitationStatus;
  date: string;
  scheduledAt: string;
  visitorName: string;
  company: string | null;
  email: string;
  hostEmployeeId: string;
  /** Null for a removed employee */
  hostName: string | null;
  purpose: string;
  createdByName: string;
  /** Null if the server has no SMTP settings */
  emailedAt: string | null;
};
export type InvitationCreate = {
  /** Makes a repeated request idempotent */
  id?: string;
  siteId: string;
  visitorName: string;
  company?: string | null;
  email: string;
  hostEmployeeId: string;
  purpose: string;
  scheduledAt: string;
};
export type InvitationPage = {
  items: InvitationResponse[];
  nextCursor: string | null;
};
export type PersonKind = "employee" | "visitor";
export type PresenceStatus = "onSite" | "waiting" | "possiblyOnSite";
export type PresentPerson = {
  /** The id of an employee or of a visit. */
  id: string;
  kind: PersonKind;
  status: PresenceStatus;
  /** Null when deleted, erased or not yet uploaded. */
  name: string | null;
  /** The department or the company. */
  affiliation: string | null;
  hostName: string | null;
  phone: string | null;
};
export type MarkResponse = {
  id: string;
  personId: string;
  markedAt: string;
  markedByName: string;
};
export type RollCallResponse = {
  id: string;
  /** The merged starts, oldest first. Send marks to the last, and the end to all. */
  partIds: string[];
  startedAt: string;
  startedByName: string;
  endedAt: string | null;
  endedByName: string | null;
  isRunning: boolean;
  people: PresentPerson[];
  /** The unretracted marks, oldest first. */
  marks: MarkResponse[];
};
export type PresenceResponse = {
  siteId: string;
  /** Changes when a roll call starts, ends or gains a person. */
  revision: number;
  serverTime: string;
  people: PresentPerson[];
  laggingTerminalLabels: string[];
  /** The latest, for 12 hours. */
  rollCall: RollCallResponse | null;
};
export type LatestMarksResponse = {
  siteId: string;
  /** Changes when a roll call starts, ends or gains a person. */
  revision: number;
  marks: MarkResponse[];
};
export type RollCallReceipt = {
  id: string;
};
export type PersonReference = {
  /** The id of an employee or of a visit. */
  id: string;
  kind: PersonKind;
};
export type MarkUpdate = {
  id: string;
  person: PersonReference;
  markedAt: string;
  /** Permanent. Marking the person again takes a new id. */
  isRetracted: boolean;
};
export type RollCallUpdate = {
  siteId: string;
  /** The device's time, by which the others are corrected. */
  sentAt: string;
  startedAt: string;
  /** A finished roll call with which this one must not merge. */
  previousId?: string | null;
  endedAt?: string | null;
  people?: PersonReference[];
  marks?: MarkUpdate[];
};
export type RollCallSummary = {
  id: string;
  /** The merged starts, oldest first. Send marks to the last, and the end to all. */
  partIds: string[];
  startedAt: string;
  startedByName: string;
  endedAt: string | null;
  endedByName: string | null;
  isRunning: boolean;
  personCount: number;
  safeCount: number;
};
export type RollCallPage = {
  items: RollCallSummary[];
  nextCursor: string | null;
};
export type PhotoResponse = {
  photoKey: string;
};
export type BodyUploadPhoto = {
  file: Blob;
  id?: string | null;
};
export type AuditAction =
  | "punchAdded"
  | "punchEdited"
  | "punchVoided"
  | "employeeCreated"
  | "employeeUpdated"
  | "employeeDeleted"
  | "employeesImported"
  | "faceEnrolled"
  | "faceConsentWithdrawn"
  | "siteCreated"
  | "siteUpdated"
  | "userCreated"
  | "userUpdated"
  | "userRemoved"
  | "passwordChanged"
  | "passwordReset"
  | "terminalPaired"
  | "terminalUpdated"
  | "terminalRevoked"
  | "timesheetExported"
  | "visitorLogExported"
  | "visitorErased";
export type AuditCategory =
  | "punches"
  | "employees"
  | "settings"
  | "users"
  | "terminals"
  | "exports"
  | "visitors";
export type AuditChange = {
  field: string;
  oldValue: string | boolean | number | number | null;
  newValue: string | boolean | number | number | null;
};
export type AuditEntryResponse = {
  id: string;
  at: string;
  action: AuditAction;
  category: AuditCategory;
  siteId: string | null;
  actorId: string;
  actorName: string;
  subjectId: string | null;
  /** Null when there is no subject or it was erased */
  subjectName: string | null;
  changes: AuditChange[];
  details: {
    [key: string]: string | boolean | number | number | null;
  };
};
export type AuditEntryPage = {
  items: AuditEntryResponse[];
  nextCursor: string | null;
};
export const {
  useGetHealthQuery,
  useGetRegistrationStatusQuery,
  useRegisterAdminMutation,
  useLogInMutation,
  useRefreshTokensMutation,
  useLogOutMutation,
  useChangePasswordMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetCurrentUserQuery,
  useListUsersQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useRemoveUserMutation,
  useListSitesQuery,
  useCreateSiteMutation,
  useGetSiteQuery,
  useUpdateSiteMutation,
  usePairTerminalMutation,
  useListTerminalsQuery,
  useListLaggingTerminalsQuery,
  useReportTerminalStatusMutation,
  useUpdateTerminalMutation,
  useRevokeTerminalMutation,
  useListTemplatesQuery,
  useGetKioskDataQuery,
  useImportEmployeesMutation,
  useCreateEmployeeMutation,
  useListEmployeesQuery,
  useMatchEmployeeFaceMutation,
  useGetEmployeeQuery,
  useUpdateEmployeeMutation,
  useDeleteEmployeeMutation,
  useListDepartmentsQuery,
  useListHostsQuery,
  useSubmitPunchBatchMutation,
  useListPunchesQuery,
  useAddPunchMutation,
  useGetPunchQuery,
  useEditPunchMutation,
  useVoidPunchMutation,
  useListAttendanceQuery,
  useGetAttendanceSummaryQuery,
  useGetEmployeeDayQuery,
  useListTimesheetsQuery,
  useGetTimesheetSummaryQuery,
  useExportTimesheetsQuery,
  useCreateVisitMutation,
  useListVisitsQuery,
  useExportVisitsQuery,
  useLookUpVisitMutation,
  useGetVisitQuery,
  useVerifyVisitMutation,
  useRejectVisitMutation,
  useCheckOutVisitMutation,
  usePreviewErasureQuery,
  useEraseVisitorMutation,
  useCreateInvitationMutation,
  useListInvitationsQuery,
  useLookUpInvitationMutation,
  useResendInvitationMutation,
  useCancelInvitationMutation,
  useEraseInviteeMutation,
  useGetPresenceQuery,
  useGetLatestMarksQuery,
  useUpdateRollCallMutation,
  useGetRollCallQuery,
  useListRollCallsQuery,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useListAuditEntriesQuery,
} = injectedRtkApi;
