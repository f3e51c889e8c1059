import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    addAdjustment: build.mutation<
      AddAdjustmentApiResponse,
      AddAdjustmentApiArg
    >({
      query: (queryArg) => ({
        url: `/adjustments`,
        method: "POST",
        body: queryArg.adjustmentRequest,
      }),
    }),
    listAttendance: build.query<
      ListAttendanceApiResponse,
      ListAttendanceApiArg
    >({
      query: (queryArg) => ({
        url: `/attendance`,
        params: {
          memberId: queryArg.memberId,
          branchId: queryArg.branchId,
          date: queryArg.date,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    recordCheckIn: build.mutation<
      RecordCheckInApiResponse,
      RecordCheckInApiArg
    >({
      query: (queryArg) => ({
        url: `/attendance`,
        method: "POST",
        body: queryArg.checkInRequest,
      }),
    }),
    recordCheckOut: build.mutation<
      RecordCheckOutApiResponse,
      RecordCheckOutApiArg
    >({
      query: (queryArg) => ({
        url: `/attendance/check-outs`,
        method: "POST",
        body: queryArg.checkOutRequest,
      }),
    }),
    getAttendanceCounts: build.query<
      GetAttendanceCountsApiResponse,
      GetAttendanceCountsApiArg
    >({
      query: (queryArg) => ({
        url: `/attendance/counts`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    listOpenAttendance: build.query<
      ListOpenAttendanceApiResponse,
      ListOpenAttendanceApiArg
    >({
      query: (queryArg) => ({
        url: `/attendance/open`,
        params: {
          branchId: queryArg.branchId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    overrideAttendance: build.mutation<
      OverrideAttendanceApiResponse,
      OverrideAttendanceApiArg
    >({
      query: (queryArg) => ({
        url: `/attendance/${encodeURIComponent(String(queryArg.id))}/override`,
        method: "POST",
        body: queryArg.overrideRequest,
      }),
    }),
    undoCheckIn: build.mutation<UndoCheckInApiResponse, UndoCheckInApiArg>({
      query: (queryArg) => ({
        url: `/attendance/${encodeURIComponent(String(queryArg.id))}/undo`,
        method: "POST",
      }),
    }),
    listAuditEntries: build.query<
      ListAuditEntriesApiResponse,
      ListAuditEntriesApiArg
    >({
      query: (queryArg) => ({
        url: `/audit-entries`,
        params: {
          category: queryArg.category,
          userId: queryArg.userId,
          memberId: queryArg.memberId,
          from: queryArg["from"],
          to: queryArg.to,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: "POST",
        body: queryArg.codeRequest,
      }),
    }),
    getSignInMethods: build.query<
      GetSignInMethodsApiResponse,
      GetSignInMethodsApiArg
    >({
      query: () => ({ url: `/auth/methods` }),
    }),
    startPasskeySignIn: build.mutation<
      StartPasskeySignInApiResponse,
      StartPasskeySignInApiArg
    >({
      query: () => ({ url: `/auth/passkey/challenge`, method: "POST" }),
    }),
    verifyPasskey: build.mutation<
      VerifyPasskeyApiResponse,
      VerifyPasskeyApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/passkey/verify`,
        method: "POST",
        body: queryArg.assertionRequest,
      }),
    }),
    refreshTokens: build.mutation<
      RefreshTokensApiResponse,
      RefreshTokensApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: "POST",
        body: queryArg.refreshRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-out`,
        method: "POST",
        body: queryArg.refreshRequest,
      }),
    }),
    signOutEverywhere: build.mutation<
      SignOutEverywhereApiResponse,
      SignOutEverywhereApiArg
    >({
      query: () => ({ url: `/auth/sign-out-everywhere`, method: "POST" }),
    }),
    switchGym: build.mutation<SwitchGymApiResponse, SwitchGymApiArg>({
      query: (queryArg) => ({
        url: `/auth/switch-gym`,
        method: "POST",
        body: queryArg.switchGymRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.verifyRequest,
      }),
    }),
    getBackupStatus: build.query<
      GetBackupStatusApiResponse,
      GetBackupStatusApiArg
    >({
      query: () => ({ url: `/backups/status` }),
    }),
    listBatches: build.query<ListBatchesApiResponse, ListBatchesApiArg>({
      query: (queryArg) => ({
        url: `/batches`,
        params: {
          branchId: queryArg.branchId,
          isEnded: queryArg.isEnded,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createBatch: build.mutation<CreateBatchApiResponse, CreateBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches`,
        method: "POST",
        body: queryArg.batchRequest,
      }),
    }),
    getBatch: build.query<GetBatchApiResponse, GetBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateBatch: build.mutation<UpdateBatchApiResponse, UpdateBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.batchRequest,
      }),
    }),
    endBatch: build.mutation<EndBatchApiResponse, EndBatchApiArg>({
      query: (queryArg) => ({
        url: `/batches/${encodeURIComponent(String(queryArg.id))}/ending`,
        method: "POST",
        body: queryArg.batchEndingRequest,
      }),
    }),
    listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
      query: (queryArg) => ({
        url: `/bookings`,
        params: {
          memberId: queryArg.memberId,
          period: queryArg.period,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createBooking: build.mutation<
      CreateBookingApiResponse,
      CreateBookingApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings`,
        method: "POST",
        body: queryArg.bookingRequest,
      }),
    }),
    getBookingWeek: build.query<
      GetBookingWeekApiResponse,
      GetBookingWeekApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings/week`,
        params: {
          memberId: queryArg.memberId,
          date: queryArg.date,
        },
      }),
    }),
    cancelBooking: build.mutation<
      CancelBookingApiResponse,
      CancelBookingApiArg
    >({
      query: (queryArg) => ({
        url: `/bookings/${encodeURIComponent(String(queryArg.id))}/cancellation`,
        method: "POST",
      }),
    }),
    createBranch: build.mutation<CreateBranchApiResponse, CreateBranchApiArg>({
      query: (queryArg) => ({
        url: `/branches`,
        method: "POST",
        body: queryArg.branchRequest,
      }),
    }),
    updateBranch: build.mutation<UpdateBranchApiResponse, UpdateBranchApiArg>({
      query: (queryArg) => ({
        url: `/branches/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.branchRequest,
      }),
    }),
    listDirectoryChanges: build.query<
      ListDirectoryChangesApiResponse,
      ListDirectoryChangesApiArg
    >({
      query: (queryArg) => ({
        url: `/branches/${encodeURIComponent(String(queryArg.id))}/directory`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listCashReconciliations: build.query<
      ListCashReconciliationsApiResponse,
      ListCashReconciliationsApiArg
    >({
      query: (queryArg) => ({
        url: `/cash-reconciliations`,
        params: {
          branchId: queryArg.branchId,
          date: queryArg.date,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createCashReconciliation: build.mutation<
      CreateCashReconciliationApiResponse,
      CreateCashReconciliationApiArg
    >({
      query: (queryArg) => ({
        url: `/cash-reconciliations`,
        method: "POST",
        body: queryArg.cashReconciliationRequest,
      }),
    }),
    previewCheckInToken: build.query<
      PreviewCheckInTokenApiResponse,
      PreviewCheckInTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/check-in-tokens/preview`,
        method: "POST",
        body: queryArg.checkInTokenBody,
      }),
    }),
    listClosures: build.query<ListClosuresApiResponse, ListClosuresApiArg>({
      query: (queryArg) => ({
        url: `/closures`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    createClosure: build.mutation<
      CreateClosureApiResponse,
      CreateClosureApiArg
    >({
      query: (queryArg) => ({
        url: `/closures`,
        method: "POST",
        body: queryArg.closureRequest,
      }),
    }),
    previewClosure: build.query<
      PreviewClosureApiResponse,
      PreviewClosureApiArg
    >({
      query: (queryArg) => ({
        url: `/closures/preview`,
        method: "POST",
        body: queryArg.closurePeriod,
      }),
    }),
    reopenClosure: build.mutation<
      ReopenClosureApiResponse,
      ReopenClosureApiArg
    >({
      query: (queryArg) => ({
        url: `/closures/${encodeURIComponent(String(queryArg.id))}/reopening`,
        method: "POST",
      }),
    }),
    getDailyRevenue: build.query<
      GetDailyRevenueApiResponse,
      GetDailyRevenueApiArg
    >({
      query: (queryArg) => ({
        url: `/daily-revenue`,
        params: {
          branchId: queryArg.branchId,
          date: queryArg.date,
        },
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: (queryArg) => ({
        url: `/dashboard`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    listDeletedMembers: build.query<
      ListDeletedMembersApiResponse,
      ListDeletedMembersApiArg
    >({
      query: (queryArg) => ({
        url: `/deleted-members`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    recordPunch: build.mutation<RecordPunchApiResponse, RecordPunchApiArg>({
      query: (queryArg) => ({
        url: `/device/punch`,
        method: "POST",
        body: queryArg.punchRequest,
      }),
    }),
    listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
      query: (queryArg) => ({
        url: `/devices`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    createDevice: build.mutation<CreateDeviceApiResponse, CreateDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices`,
        method: "POST",
        body: queryArg.createDeviceRequest,
      }),
    }),
    updateDevice: build.mutation<UpdateDeviceApiResponse, UpdateDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.updateDeviceRequest,
      }),
    }),
    removeDevice: build.mutation<RemoveDeviceApiResponse, RemoveDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    approveDeviceAddress: build.mutation<
      ApproveDeviceAddressApiResponse,
      ApproveDeviceAddressApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}/address-approval`,
        method: "POST",
        body: queryArg.approveAddressRequest,
      }),
    }),
    listFlaggedPunches: build.query<
      ListFlaggedPunchesApiResponse,
      ListFlaggedPunchesApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}/flagged-punches`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    rotateDeviceKey: build.mutation<
      RotateDeviceKeyApiResponse,
      RotateDeviceKeyApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}/key-rotation`,
        method: "POST",
      }),
    }),
    listUnreadablePunches: build.query<
      ListUnreadablePunchesApiResponse,
      ListUnreadablePunchesApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}/unreadable-punches`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listDues: build.query<ListDuesApiResponse, ListDuesApiArg>({
      query: (queryArg) => ({
        url: `/dues`,
        params: {
          branchId: queryArg.branchId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    sendDueReminders: build.mutation<
      SendDueRemindersApiResponse,
      SendDueRemindersApiArg
    >({
      query: (queryArg) => ({
        url: `/dues/reminders`,
        method: "POST",
        body: queryArg.dueRemindersRequest,
      }),
    }),
    listExpiringMembers: build.query<
      ListExpiringMembersApiResponse,
      ListExpiringMembersApiArg
    >({
      query: (queryArg) => ({
        url: `/expiring-members`,
        params: {
          branchId: queryArg.branchId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createGym: build.mutation<CreateGymApiResponse, CreateGymApiArg>({
      query: (queryArg) => ({
        url: `/gym`,
        method: "POST",
        body: queryArg.gymSetupRequest,
      }),
    }),
    getGymSettings: build.query<
      GetGymSettingsApiResponse,
      GetGymSettingsApiArg
    >({
      query: () => ({ url: `/gym/settings` }),
    }),
    updateGymSettings: build.mutation<
      UpdateGymSettingsApiResponse,
      UpdateGymSettingsApiArg
    >({
      query: (queryArg) => ({
        url: `/gym/settings`,
        method: "PATCH",
        body: queryArg.gymSettingsRequest,
      }),
    }),
    checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    getNotificationPreferences: build.query<
      GetNotificationPreferencesApiResponse,
      GetNotificationPreferencesApiArg
    >({
      query: () => ({ url: `/me/notification-preferences` }),
    }),
    updateNotificationPreferences: build.mutation<
      UpdateNotificationPreferencesApiResponse,
      UpdateNotificationPreferencesApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notification-preferences`,
        method: "PUT",
        body: queryArg.notificationPreferences,
      }),
    }),
    getTeachingSummary: build.query<
      GetTeachingSummaryApiResponse,
      GetTeachingSummaryApiArg
    >({
      query: () => ({ url: `/me/teaching-summary` }),
    }),
    importMembers: build.mutation<
      ImportMembersApiResponse,
      ImportMembersApiArg
    >({
      query: (queryArg) => ({
        url: `/member-imports`,
        method: "POST",
        body: queryArg.memberImportForm,
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/members`,
        params: {
          search: queryArg.search,
          status: queryArg.status,
          branchId: queryArg.branchId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createMember: build.mutation<CreateMemberApiResponse, CreateMemberApiArg>({
      query: (queryArg) => ({
        url: `/members`,
        method: "POST",
        body: queryArg.memberRequest,
      }),
    }),
    getMemberTotals: build.query<
      GetMemberTotalsApiResponse,
      GetMemberTotalsApiArg
    >({
      query: (queryArg) => ({
        url: `/members/totals`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.memberRequest,
      }),
    }),
    deleteMember: build.mutation<DeleteMemberApiResponse, DeleteMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    getCheckInToken: build.query<
      GetCheckInTokenApiResponse,
      GetCheckInTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/check-in-token`,
      }),
    }),
    reissueCheckInToken: build.mutation<
      ReissueCheckInTokenApiResponse,
      ReissueCheckInTokenApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/check-in-token`,
        method: "POST",
      }),
    }),
    eraseMember: build.mutation<EraseMemberApiResponse, EraseMemberApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/erasure`,
        method: "POST",
      }),
    }),
    listMemberships: build.query<
      ListMembershipsApiResponse,
      ListMembershipsApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/memberships`,
      }),
    }),
    replaceMemberPhoto: build.mutation<
      ReplaceMemberPhotoApiResponse,
      ReplaceMemberPhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/photo`,
        method: "PUT",
        body: queryArg.photo,
      }),
    }),
    deleteMemberPhoto: build.mutation<
      DeleteMemberPhotoApiResponse,
      DeleteMemberPhotoApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/photo`,
        method: "DELETE",
      }),
    }),
    restoreMember: build.mutation<
      RestoreMemberApiResponse,
      RestoreMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/restoration`,
        method: "POST",
      }),
    }),
    getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
      query: (queryArg) => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/statement`,
      }),
    }),
    sellMembership: build.mutation<
      SellMembershipApiResponse,
      SellMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships`,
        method: "POST",
        body: queryArg.saleRequest,
      }),
    }),
    quoteMembership: build.query<
      QuoteMembershipApiResponse,
      QuoteMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/quote`,
        method: "POST",
        body: queryArg.quoteRequest,
      }),
    }),
    cancelMembership: build.mutation<
      CancelMembershipApiResponse,
      CancelMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/cancellation`,
        method: "POST",
        body: queryArg.membershipCancellationRequest,
      }),
    }),
    previewCancellation: build.query<
      PreviewCancellationApiResponse,
      PreviewCancellationApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/cancellation/preview`,
        method: "POST",
        body: queryArg.cancellationPreviewRequest,
      }),
    }),
    freezeMembership: build.mutation<
      FreezeMembershipApiResponse,
      FreezeMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/freezes`,
        method: "POST",
        body: queryArg.freezeRequest,
      }),
    }),
    previewFreeze: build.query<PreviewFreezeApiResponse, PreviewFreezeApiArg>({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/freezes/preview`,
        method: "POST",
        body: queryArg.freezePreviewRequest,
      }),
    }),
    changePlan: build.mutation<ChangePlanApiResponse, ChangePlanApiArg>({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/plan-change`,
        method: "POST",
        body: queryArg.planChangeRequest,
      }),
    }),
    previewPlanChange: build.query<
      PreviewPlanChangeApiResponse,
      PreviewPlanChangeApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/plan-change/preview`,
        method: "POST",
        body: queryArg.planChangePreviewRequest,
      }),
    }),
    unfreezeMembership: build.mutation<
      UnfreezeMembershipApiResponse,
      UnfreezeMembershipApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/unfreeze`,
        method: "POST",
        body: queryArg.unfreezeRequest,
      }),
    }),
    previewUnfreeze: build.query<
      PreviewUnfreezeApiResponse,
      PreviewUnfreezeApiArg
    >({
      query: (queryArg) => ({
        url: `/memberships/${encodeURIComponent(String(queryArg.id))}/unfreeze/preview`,
        method: "POST",
        body: queryArg.unfreezePreviewRequest,
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    acknowledgeNotifications: build.mutation<
      AcknowledgeNotificationsApiResponse,
      AcknowledgeNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/acknowledgements`,
        method: "POST",
        body: queryArg.acknowledgementRequest,
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/reads`,
        method: "POST",
        body: queryArg.readRequest,
      }),
    }),
    getNotificationSummary: build.query<
      GetNotificationSummaryApiResponse,
      GetNotificationSummaryApiArg
    >({
      query: () => ({ url: `/notifications/summary` }),
    }),
    listPasskeys: build.query<ListPasskeysApiResponse, ListPasskeysApiArg>({
      query: () => ({ url: `/passkeys` }),
    }),
    createPasskey: build.mutation<
      CreatePasskeyApiResponse,
      CreatePasskeyApiArg
    >({
      query: (queryArg) => ({
        url: `/passkeys`,
        method: "POST",
        body: queryArg.passkeyRequest,
      }),
    }),
    startPasskeyRegistration: build.mutation<
      StartPasskeyRegistrationApiResponse,
      StartPasskeyRegistrationApiArg
    >({
      query: () => ({ url: `/passkeys/challenge`, method: "POST" }),
    }),
    deletePasskey: build.mutation<
      DeletePasskeyApiResponse,
      DeletePasskeyApiArg
    >({
      query: (queryArg) => ({
        url: `/passkeys/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
      query: (queryArg) => ({
        url: `/payments`,
        params: {
          memberId: queryArg.memberId,
          branchId: queryArg.branchId,
          method: queryArg.method,
          status: queryArg.status,
          from: queryArg["from"],
          to: queryArg.to,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    recordPayment: build.mutation<
      RecordPaymentApiResponse,
      RecordPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/payments`,
        method: "POST",
        body: queryArg.paymentRequest,
      }),
    }),
    getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    confirmPayment: build.mutation<
      ConfirmPaymentApiResponse,
      ConfirmPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/confirmation`,
        method: "POST",
      }),
    }),
    correctPayment: build.mutation<
      CorrectPaymentApiResponse,
      CorrectPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/correction`,
        method: "POST",
        body: queryArg.paymentCorrectionRequest,
      }),
    }),
    getPaymentDetails: build.query<
      GetPaymentDetailsApiResponse,
      GetPaymentDetailsApiArg
    >({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/details`,
      }),
    }),
    failPayment: build.mutation<FailPaymentApiResponse, FailPaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/failure`,
        method: "POST",
      }),
    }),
    getReceipt: build.query<GetReceiptApiResponse, GetReceiptApiArg>({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/receipt`,
      }),
    }),
    refundPayment: build.mutation<
      RefundPaymentApiResponse,
      RefundPaymentApiArg
    >({
      query: (queryArg) => ({
        url: `/payments/${encodeURIComponent(String(queryArg.id))}/refunds`,
        method: "POST",
        body: queryArg.refundRequest,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
      query: () => ({ url: `/plans` }),
    }),
    createPlan: build.mutation<CreatePlanApiResponse, CreatePlanApiArg>({
      query: (queryArg) => ({
        url: `/plans`,
        method: "POST",
        body: queryArg.planRequest,
      }),
    }),
    updatePlan: build.mutation<UpdatePlanApiResponse, UpdatePlanApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.planRequest,
      }),
    }),
    sendReminder: build.mutation<SendReminderApiResponse, SendReminderApiArg>({
      query: (queryArg) => ({
        url: `/reminders`,
        method: "POST",
        body: queryArg.reminderRequest,
      }),
    }),
    listAbsentMembers: build.query<
      ListAbsentMembersApiResponse,
      ListAbsentMembersApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/absent-members`,
        params: {
          branchId: queryArg.branchId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getAttendanceReport: build.query<
      GetAttendanceReportApiResponse,
      GetAttendanceReportApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/attendance`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          branchId: queryArg.branchId,
        },
      }),
    }),
    listMemberAttendance: build.query<
      ListMemberAttendanceApiResponse,
      ListMemberAttendanceApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/member-attendance`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          search: queryArg.search,
          status: queryArg.status,
          branchId: queryArg.branchId,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getMemberReport: build.query<
      GetMemberReportApiResponse,
      GetMemberReportApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/members`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          branchId: queryArg.branchId,
        },
      }),
    }),
    getRevenueReport: build.query<
      GetRevenueReportApiResponse,
      GetRevenueReportApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/revenue`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          branchId: queryArg.branchId,
        },
      }),
    }),
    getStaffReport: build.query<
      GetStaffReportApiResponse,
      GetStaffReportApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/staff`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          branchId: queryArg.branchId,
        },
      }),
    }),
    downloadExport: build.query<
      DownloadExportApiResponse,
      DownloadExportApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.kind))}.csv`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          branchId: queryArg.branchId,
          expectedRowCount: queryArg.expectedRowCount,
          expectedTotal: queryArg.expectedTotal,
        },
      }),
    }),
    getExportSummary: build.query<
      GetExportSummaryApiResponse,
      GetExportSummaryApiArg
    >({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.kind))}/export-summary`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          branchId: queryArg.branchId,
        },
      }),
    }),
    getScheduleOptions: build.query<
      GetScheduleOptionsApiResponse,
      GetScheduleOptionsApiArg
    >({
      query: () => ({ url: `/schedule-options` }),
    }),
    listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
      query: (queryArg) => ({
        url: `/slots`,
        params: {
          from: queryArg["from"],
          to: queryArg.to,
          branchId: queryArg.branchId,
          trainerId: queryArg.trainerId,
          memberId: queryArg.memberId,
          isUpcoming: queryArg.isUpcoming,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getSlot: build.query<GetSlotApiResponse, GetSlotApiArg>({
      query: (queryArg) => ({
        url: `/slots/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateSlot: build.mutation<UpdateSlotApiResponse, UpdateSlotApiArg>({
      query: (queryArg) => ({
        url: `/slots/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.slotChangeRequest,
      }),
    }),
    cancelSlot: build.mutation<CancelSlotApiResponse, CancelSlotApiArg>({
      query: (queryArg) => ({
        url: `/slots/${encodeURIComponent(String(queryArg.id))}/cancellation`,
        method: "POST",
        body: queryArg.slotCancellationRequest,
      }),
    }),
    markRoster: build.mutation<MarkRosterApiResponse, MarkRosterApiArg>({
      query: (queryArg) => ({
        url: `/slots/${encodeURIComponent(String(queryArg.id))}/marks`,
        method: "POST",
        body: queryArg.markRequest,
      }),
    }),
    getRoster: build.query<GetRosterApiResponse, GetRosterApiArg>({
      query: (queryArg) => ({
        url: `/slots/${encodeURIComponent(String(queryArg.id))}/roster`,
      }),
    }),
    listTrainers: build.query<ListTrainersApiResponse, ListTrainersApiArg>({
      query: () => ({ url: `/trainers` }),
    }),
    listUnmatchedPunches: build.query<
      ListUnmatchedPunchesApiResponse,
      ListUnmatchedPunchesApiArg
    >({
      query: (queryArg) => ({
        url: `/unmatched-punches`,
        params: {
          branchId: queryArg.branchId,
          isIgnored: queryArg.isIgnored,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnmatchedCounts: build.query<
      GetUnmatchedCountsApiResponse,
      GetUnmatchedCountsApiArg
    >({
      query: (queryArg) => ({
        url: `/unmatched-punches/counts`,
        params: {
          branchId: queryArg.branchId,
        },
      }),
    }),
    ignoreBiometricId: build.mutation<
      IgnoreBiometricIdApiResponse,
      IgnoreBiometricIdApiArg
    >({
      query: (queryArg) => ({
        url: `/unmatched-punches/ignore`,
        method: "POST",
        body: queryArg.ignorePunchesRequest,
      }),
    }),
    linkBiometricId: build.mutation<
      LinkBiometricIdApiResponse,
      LinkBiometricIdApiArg
    >({
      query: (queryArg) => ({
        url: `/unmatched-punches/link`,
        method: "POST",
        body: queryArg.linkPunchesRequest,
      }),
    }),
    listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
      query: () => ({ url: `/users` }),
    }),
    createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
      query: (queryArg) => ({
        url: `/users`,
        method: "POST",
        body: queryArg.createUserRequest,
      }),
    }),
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.id))}`,
        method: "PATCH",
        body: queryArg.updateUserRequest,
      }),
    }),
    listVisitors: build.query<ListVisitorsApiResponse, ListVisitorsApiArg>({
      query: (queryArg) => ({
        url: `/visitors`,
        params: {
          phone: queryArg.phone,
        },
      }),
    }),
    joinWaitlist: build.mutation<JoinWaitlistApiResponse, JoinWaitlistApiArg>({
      query: (queryArg) => ({
        url: `/waitlist-entries`,
        method: "POST",
        body: queryArg.bookingRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type AddAdjustmentApiResponse =
  /** status 200 The adjustment, saved once per id */ Adjustment;
export type AddAdjustmentApiArg = {
  adjustmentRequest: AdjustmentRequest;
};
export type ListAttendanceApiResponse =
  /** status 200 Attendance, newest first */ AttendancePage;
export type ListAttendanceApiArg = {
  /** Required for a caller who is not an admin or staff. */
  memberId?: MemberId;
  branchId?: BranchId;
  /** Defaults to every date with `memberId`, and to today without it. */
  date?: InputDate;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RecordCheckInApiResponse =
  /** status 200 The attendance; for a duplicate, the existing one with its own id */ Attendance;
export type RecordCheckInApiArg = {
  checkInRequest: CheckInRequest;
};
export type RecordCheckOutApiResponse =
  /** status 200 The closed attendance */ Attendance;
export type RecordCheckOutApiArg = {
  checkOutRequest: CheckOutRequest;
};
export type GetAttendanceCountsApiResponse =
  /** status 200 Who is inside and who came today */ AttendanceCounts;
export type GetAttendanceCountsApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type ListOpenAttendanceApiResponse =
  /** status 200 Who is inside, flagged first */ AttendancePage;
export type ListOpenAttendanceApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type OverrideAttendanceApiResponse =
  /** status 200 The attendance, no longer flagged */ Attendance;
export type OverrideAttendanceApiArg = {
  id: AttendanceId;
  overrideRequest: OverrideRequest;
};
export type UndoCheckInApiResponse =
  /** status 200 The undone attendance */ Attendance;
export type UndoCheckInApiArg = {
  id: AttendanceId;
};
export type ListAuditEntriesApiResponse =
  /** status 200 The audit log, newest first */ AuditEntryPage;
export type ListAuditEntriesApiArg = {
  category?:
    "money" | "memberships" | "attendance" | "records" | "staff" | "settings";
  /** The user who acted. */
  userId?: UserId;
  memberId?: MemberId;
  from?: InputDate;
  to?: InputDate;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type GetSignInMethodsApiResponse =
  /** status 200 How users can sign in */ SignInMethods;
export type GetSignInMethodsApiArg = void;
export type StartPasskeySignInApiResponse =
  /** status 200 A challenge for any passkey */ PasskeyChallenge;
export type StartPasskeySignInApiArg = void;
export type VerifyPasskeyApiResponse =
  /** status 200 The tokens of a new session */ TokenPair;
export type VerifyPasskeyApiArg = {
  assertionRequest: AssertionRequest;
};
export type RefreshTokensApiResponse =
  /** status 200 The next tokens of the session */ TokenPair;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutEverywhereApiResponse = unknown;
export type SignOutEverywhereApiArg = void;
export type SwitchGymApiResponse =
  /** status 200 The tokens of a new session in that gym */ TokenPair;
export type SwitchGymApiArg = {
  switchGymRequest: SwitchGymRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 The tokens of a new session */ TokenPair;
export type VerifyCodeApiArg = {
  verifyRequest: VerifyRequest;
};
export type GetBackupStatusApiResponse =
  /** status 200 The state of the backups */ BackupStatus;
export type GetBackupStatusApiArg = void;
export type ListBatchesApiResponse =
  /** status 200 Batches by name; a trainer's own only */ BatchPage;
export type ListBatchesApiArg = {
  branchId?: BranchId;
  /** `true` lists the batches whose end date has passed instead of the others. */
  isEnded?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateBatchApiResponse =
  /** status 200 The batch, with slots 4 weeks ahead */ Batch;
export type CreateBatchApiArg = {
  batchRequest: BatchRequest;
};
export type GetBatchApiResponse = /** status 200 The batch */ Batch;
export type GetBatchApiArg = {
  id: BatchId;
};
export type UpdateBatchApiResponse =
  /** status 200 The batch; only future slots change */ Batch;
export type UpdateBatchApiArg = {
  id: BatchId;
  batchRequest: BatchRequest;
};
export type EndBatchApiResponse =
  /** status 200 The batch with its end date */ Batch;
export type EndBatchApiArg = {
  id: BatchId;
  batchEndingRequest: BatchEndingRequest;
};
export type ListBookingsApiResponse =
  /** status 200 One member's bookings */ BookingPage;
export type ListBookingsApiArg = {
  memberId: MemberId;
  /** `upcoming` lists the seats and waitlist entries of slots that have not ended, soonest
    first. `all`, the default, adds past and cancelled bookings, latest first. */
  period?: "all" | "upcoming";
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateBookingApiResponse = /** status 200 The booking */ Booking;
export type CreateBookingApiArg = {
  bookingRequest: BookingRequest;
};
export type GetBookingWeekApiResponse =
  /** status 200 A week's bookings and allowance */ BookingWeek;
export type GetBookingWeekApiArg = {
  memberId: MemberId;
  /** Any date of the week. */
  date: InputDate;
};
export type CancelBookingApiResponse =
  /** status 200 The cancelled booking or waitlist entry */ Booking;
export type CancelBookingApiArg = {
  id: BookingId;
};
export type CreateBranchApiResponse = /** status 200 The new branch */ Branch;
export type CreateBranchApiArg = {
  branchRequest: BranchRequest;
};
export type UpdateBranchApiResponse =
  /** status 200 The updated branch */ Branch;
export type UpdateBranchApiArg = {
  id: BranchId;
  branchRequest: BranchRequest;
};
export type ListDirectoryChangesApiResponse =
  /** status 200 The branch's members that changed after the cursor */ DirectoryChanges;
export type ListDirectoryChangesApiArg = {
  id: BranchId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListCashReconciliationsApiResponse =
  /** status 200 Counts up to date, latest first */ CashReconciliationPage;
export type ListCashReconciliationsApiArg = {
  branchId: BranchId;
  /** Defaults to today. */
  date?: InputDate;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateCashReconciliationApiResponse =
  /** status 200 The saved count */ CashReconciliation;
export type CreateCashReconciliationApiArg = {
  cashReconciliationRequest: CashReconciliationRequest;
};
export type PreviewCheckInTokenApiResponse =
  /** status 200 The member who holds the token */ CheckInTokenHolder;
export type PreviewCheckInTokenApiArg = {
  checkInTokenBody: CheckInTokenBody;
};
export type ListClosuresApiResponse =
  /** status 200 Current and future closures */ ClosurePage;
export type ListClosuresApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type CreateClosureApiResponse = /** status 200 The closure */ Closure;
export type CreateClosureApiArg = {
  closureRequest: ClosureRequest;
};
export type PreviewClosureApiResponse =
  /** status 200 What the closure would affect */ ClosurePreview;
export type PreviewClosureApiArg = {
  closurePeriod: ClosurePeriod;
};
export type ReopenClosureApiResponse =
  /** status 200 The closure, which closes no day from today on */ Closure;
export type ReopenClosureApiArg = {
  id: ClosureId;
};
export type GetDailyRevenueApiResponse =
  /** status 200 One day of a branch, with its counts */ DailyRevenue;
export type GetDailyRevenueApiArg = {
  branchId: BranchId;
  /** Defaults to today. */
  date?: InputDate;
};
export type GetDashboardApiResponse =
  /** status 200 Today's figures */ Dashboard;
export type GetDashboardApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type ListDeletedMembersApiResponse =
  /** status 200 Deleted members, latest first */ MemberPage;
export type ListDeletedMembersApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RecordPunchApiResponse =
  /** status 200 The punch is stored */ PunchResult;
export type RecordPunchApiArg = {
  punchRequest: PunchRequest;
};
export type ListDevicesApiResponse =
  /** status 200 Every device, by name */ DevicePage;
export type ListDevicesApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type CreateDeviceApiResponse =
  /** status 200 The device; a repeat has no key */ DeviceWithKey;
export type CreateDeviceApiArg = {
  createDeviceRequest: CreateDeviceRequest;
};
export type UpdateDeviceApiResponse = /** status 200 The device */ Device;
export type UpdateDeviceApiArg = {
  id: DeviceId;
  updateDeviceRequest: UpdateDeviceRequest;
};
export type RemoveDeviceApiResponse = unknown;
export type RemoveDeviceApiArg = {
  id: DeviceId;
};
export type ApproveDeviceAddressApiResponse =
  /** status 200 The device, pinned to the address */ Device;
export type ApproveDeviceAddressApiArg = {
  id: DeviceId;
  approveAddressRequest: ApproveAddressRequest;
};
export type ListFlaggedPunchesApiResponse =
  /** status 200 Punches with an impossible time */ FlaggedPunchPage;
export type ListFlaggedPunchesApiArg = {
  id: DeviceId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RotateDeviceKeyApiResponse =
  /** status 200 The device and its new key */ DeviceWithKey;
export type RotateDeviceKeyApiArg = {
  id: DeviceId;
};
export type ListUnreadablePunchesApiResponse =
  /** status 200 Lines that are no punch */ UnreadablePunchPage;
export type ListUnreadablePunchesApiArg = {
  id: DeviceId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListDuesApiResponse =
  /** status 200 Balances above 0, longest overdue first */ DuePage;
export type ListDuesApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SendDueRemindersApiResponse =
  /** status 200 The result for up to 200 members with dues */ DueRemindersResult;
export type SendDueRemindersApiArg = {
  dueRemindersRequest: DueRemindersRequest;
};
export type ListExpiringMembersApiResponse =
  /** status 200 Expiring members, earliest end date first */ ExpiringMemberPage;
export type ListExpiringMembersApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateGymApiResponse =
  /** status 200 The new gym; the caller's tokens stay valid */ Gym;
export type CreateGymApiArg = {
  gymSetupRequest: GymSetupRequest;
};
export type GetGymSettingsApiResponse =
  /** status 200 The gym's settings */ GymSettings;
export type GetGymSettingsApiArg = void;
export type UpdateGymSettingsApiResponse =
  /** status 200 The updated settings */ GymSettings;
export type UpdateGymSettingsApiArg = {
  gymSettingsRequest: GymSettingsRequest;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type GetMeApiResponse = /** status 200 The signed-in user */ Me;
export type GetMeApiArg = void;
export type GetNotificationPreferencesApiResponse =
  /** status 200 The caller's preferences */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 The saved preferences */ NotificationPreferences;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferences: NotificationPreferences;
};
export type GetTeachingSummaryApiResponse =
  /** status 200 The caller's classes run */ TeachingSummary;
export type GetTeachingSummaryApiArg = void;
export type ImportMembersApiResponse =
  /** status 200 What became of each row */ MemberImport;
export type ImportMembersApiArg = {
  memberImportForm: MemberImportForm;
};
export type ListMembersApiResponse =
  /** status 200 Members ordered by name */ MemberPage;
export type ListMembersApiArg = {
  /** Words of a name, or digits of a phone number. */
  search?: string;
  status?: MemberStatus;
  branchId?: BranchId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateMemberApiResponse = /** status 200 The new member */ Member;
export type CreateMemberApiArg = {
  memberRequest: MemberRequest;
};
export type GetMemberTotalsApiResponse =
  /** status 200 Counts by status, and dues */ MemberTotals;
export type GetMemberTotalsApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type GetMemberApiResponse = /** status 200 The member */ Member;
export type GetMemberApiArg = {
  id: MemberId;
};
export type UpdateMemberApiResponse = /** status 200 The member */ Member;
export type UpdateMemberApiArg = {
  id: MemberId;
  memberRequest: MemberRequest;
};
export type DeleteMemberApiResponse =
  /** status 200 The deleted member */ Member;
export type DeleteMemberApiArg = {
  id: MemberId;
};
export type GetCheckInTokenApiResponse =
  /** status 200 The text of the member's QR code */ CheckInTokenBody;
export type GetCheckInTokenApiArg = {
  id: MemberId;
};
export type ReissueCheckInTokenApiResponse =
  /** status 200 The new token; the old one stops working */ CheckInTokenBody;
export type ReissueCheckInTokenApiArg = {
  id: MemberId;
};
export type EraseMemberApiResponse =
  /** status 200 The member without personal details */ Member;
export type EraseMemberApiArg = {
  id: MemberId;
};
export type ListMembershipsApiResponse =
  /** status 200 The plan history, newest first */ MembershipPage;
export type ListMembershipsApiArg = {
  id: MemberId;
};
export type ReplaceMemberPhotoApiResponse =
  /** status 200 The member with a new photoId */ Member;
export type ReplaceMemberPhotoApiArg = {
  id: MemberId;
  photo: Photo;
};
export type DeleteMemberPhotoApiResponse =
  /** status 200 The member without a photo */ Member;
export type DeleteMemberPhotoApiArg = {
  id: MemberId;
};
export type RestoreMemberApiResponse =
  /** status 200 The restored member */ Member;
export type RestoreMemberApiArg = {
  id: MemberId;
};
export type GetStatementApiResponse =
  /** status 200 The balance, line by line */ Statement;
export type GetStatementApiArg = {
  id: MemberId;
};
export type SellMembershipApiResponse =
  /** status 200 The new membership and its payment */ Sale;
export type SellMembershipApiArg = {
  saleRequest: SaleRequest;
};
export type QuoteMembershipApiResponse =
  /** status 200 What the sale would give; nothing is saved */ Quote;
export type QuoteMembershipApiArg = {
  quoteRequest: QuoteRequest;
};
export type CancelMembershipApiResponse =
  /** status 200 The cancelled membership */ Membership;
export type CancelMembershipApiArg = {
  id: MembershipId;
  membershipCancellationRequest: MembershipCancellationRequest;
};
export type PreviewCancellationApiResponse =
  /** status 200 The credit; nothing is saved */ CancellationPreview;
export type PreviewCancellationApiArg = {
  id: MembershipId;
  cancellationPreviewRequest: CancellationPreviewRequest;
};
export type FreezeMembershipApiResponse =
  /** status 200 The membership with its new end date */ Membership;
export type FreezeMembershipApiArg = {
  id: MembershipId;
  freezeRequest: FreezeRequest;
};
export type PreviewFreezeApiResponse =
  /** status 200 The new dates; nothing is saved */ FreezePreview;
export type PreviewFreezeApiArg = {
  id: MembershipId;
  freezePreviewRequest: FreezePreviewRequest;
};
export type ChangePlanApiResponse =
  /** status 200 The new membership and its payment */ Sale;
export type ChangePlanApiArg = {
  id: MembershipId;
  planChangeRequest: PlanChangeRequest;
};
export type PreviewPlanChangeApiResponse =
  /** status 200 The credit and the quote; nothing is saved */ PlanChangePreview;
export type PreviewPlanChangeApiArg = {
  id: MembershipId;
  planChangePreviewRequest: PlanChangePreviewRequest;
};
export type UnfreezeMembershipApiResponse =
  /** status 200 The membership with its new end date */ Membership;
export type UnfreezeMembershipApiArg = {
  id: MembershipId;
  unfreezeRequest: UnfreezeRequest;
};
export type PreviewUnfreezeApiResponse =
  /** status 200 The new dates; nothing is saved */ FreezePreview;
export type PreviewUnfreezeApiArg = {
  id: MembershipId;
  unfreezePreviewRequest: UnfreezePreviewRequest;
};
export type ListNotificationsApiResponse =
  /** status 200 The caller's notifications, newest first */ NotificationPage;
export type ListNotificationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = {
  acknowledgementRequest: AcknowledgementRequest;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  readRequest: ReadRequest;
};
export type GetNotificationSummaryApiResponse =
  /** status 200 What is unread and what is undelivered */ NotificationSummary;
export type GetNotificationSummaryApiArg = void;
export type ListPasskeysApiResponse =
  /** status 200 The account's passkeys, oldest first */ PasskeyList;
export type ListPasskeysApiArg = void;
export type CreatePasskeyApiResponse =
  /** status 200 The registered passkey */ Passkey;
export type CreatePasskeyApiArg = {
  passkeyRequest: PasskeyRequest;
};
export type StartPasskeyRegistrationApiResponse =
  /** status 200 A challenge for a new passkey */ PasskeyChallenge;
export type StartPasskeyRegistrationApiArg = void;
export type DeletePasskeyApiResponse = unknown;
export type DeletePasskeyApiArg = {
  id: PasskeyId;
};
export type ListPaymentsApiResponse =
  /** status 200 Payments, newest first */ PaymentPage;
export type ListPaymentsApiArg = {
  /** Required for a caller who is not an admin or staff. */
  memberId?: MemberId;
  branchId?: BranchId;
  method?: PaymentMethod;
  /** `refunded` also selects the payments that are refunded in part. */
  status?: PaymentStatus;
  from?: InputDate;
  to?: InputDate;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RecordPaymentApiResponse =
  /** status 200 The payment, saved once per id */ Payment;
export type RecordPaymentApiArg = {
  paymentRequest: PaymentRequest;
};
export type GetPaymentApiResponse = /** status 200 The payment */ Payment;
export type GetPaymentApiArg = {
  id: PaymentId;
};
export type ConfirmPaymentApiResponse =
  /** status 200 The payment with its receipt number */ Payment;
export type ConfirmPaymentApiArg = {
  id: PaymentId;
};
export type CorrectPaymentApiResponse =
  /** status 200 The new payment */ Payment;
export type CorrectPaymentApiArg = {
  id: PaymentId;
  paymentCorrectionRequest: PaymentCorrectionRequest;
};
export type GetPaymentDetailsApiResponse =
  /** status 200 The payment with its refunds */ PaymentDetails;
export type GetPaymentDetailsApiArg = {
  id: PaymentId;
};
export type FailPaymentApiResponse =
  /** status 200 The failed payment */ Payment;
export type FailPaymentApiArg = {
  id: PaymentId;
};
export type GetReceiptApiResponse =
  /** status 200 The receipt as it was issued */ Receipt;
export type GetReceiptApiArg = {
  id: PaymentId;
};
export type RefundPaymentApiResponse =
  /** status 200 The refund, saved once per id */ Refund;
export type RefundPaymentApiArg = {
  id: PaymentId;
  refundRequest: RefundRequest;
};
export type GetPhotoApiResponse =
  /** status 200 The photo, which never changes */ Photo;
export type GetPhotoApiArg = {
  id: PhotoId;
};
export type ListPlansApiResponse =
  /** status 200 Every plan, active ones first */ PlanPage;
export type ListPlansApiArg = void;
export type CreatePlanApiResponse = /** status 200 The new plan */ Plan;
export type CreatePlanApiArg = {
  planRequest: PlanRequest;
};
export type UpdatePlanApiResponse =
  /** status 200 The plan; past sales keep their terms */ Plan;
export type UpdatePlanApiArg = {
  id: PlanId;
  planRequest: PlanRequest;
};
export type SendReminderApiResponse =
  /** status 200 Today's reminder, sent once */ Reminder;
export type SendReminderApiArg = {
  reminderRequest: ReminderRequest;
};
export type ListAbsentMembersApiResponse =
  /** status 200 Active members not seen for 14 days, by name */ AbsentMemberPage;
export type ListAbsentMembersApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetAttendanceReportApiResponse =
  /** status 200 Check-ins and classes */ AttendanceReport;
export type GetAttendanceReportApiArg = {
  from: InputDate;
  /** Included. The period spans at most 366 days. */
  to: InputDate;
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type ListMemberAttendanceApiResponse =
  /** status 200 Check-ins per member, by name */ MemberAttendancePage;
export type ListMemberAttendanceApiArg = {
  from: InputDate;
  /** Included. The period spans at most 366 days. */
  to: InputDate;
  /** Words of a name, or digits of a phone number. */
  search?: string;
  status?: MemberStatus;
  branchId?: BranchId;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetMemberReportApiResponse =
  /** status 200 New, renewed and lapsed members */ MemberReport;
export type GetMemberReportApiArg = {
  from: InputDate;
  /** Included. The period spans at most 366 days. */
  to: InputDate;
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type GetRevenueReportApiResponse =
  /** status 200 Payments minus refunds */ RevenueReport;
export type GetRevenueReportApiArg = {
  from: InputDate;
  /** Included. The period spans at most 366 days. */
  to: InputDate;
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type GetStaffReportApiResponse =
  /** status 200 Figures per user */ StaffReport;
export type GetStaffReportApiArg = {
  from: InputDate;
  /** Included. The period spans at most 366 days. */
  to: InputDate;
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type DownloadExportApiResponse = /** status 200 The file */ string;
export type DownloadExportApiArg = {
  kind: ExportKind;
  /** Required, as is `to`, for every kind but `members` and `dues`, which ignore both. */
  from?: InputDate;
  to?: InputDate;
  branchId?: BranchId;
  expectedRowCount?: number;
  /** With two decimals. Text, because a total may have more digits than an input amount. */
  expectedTotal?: string;
};
export type GetExportSummaryApiResponse =
  /** status 200 What the CSV file would hold */ ExportSummary;
export type GetExportSummaryApiArg = {
  kind: ExportKind;
  /** Required, as is `to`, for every kind but `members` and `dues`, which ignore both. */
  from?: InputDate;
  to?: InputDate;
  branchId?: BranchId;
};
export type GetScheduleOptionsApiResponse =
  /** status 200 The schedule's filters */ ScheduleOptions;
export type GetScheduleOptionsApiArg = void;
export type ListSlotsApiResponse =
  /** status 200 Slots by start; a trainer's own only */ SlotPage;
export type ListSlotsApiArg = {
  from: InputDate;
  to: InputDate;
  branchId?: BranchId;
  trainerId?: UserId;
  /** One of the caller's own profiles. An employee then sees the schedule as a member does. */
  memberId?: MemberId;
  /** `true` leaves out slots that are cancelled or have ended. */
  isUpcoming?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetSlotApiResponse = /** status 200 The slot */ Slot;
export type GetSlotApiArg = {
  id: SlotId;
};
export type UpdateSlotApiResponse =
  /** status 200 The slot with its capacity or substitute */ Slot;
export type UpdateSlotApiArg = {
  id: SlotId;
  slotChangeRequest: SlotChangeRequest;
};
export type CancelSlotApiResponse = /** status 200 The cancelled slot */ Slot;
export type CancelSlotApiArg = {
  id: SlotId;
  slotCancellationRequest: SlotCancellationRequest;
};
export type MarkRosterApiResponse =
  /** status 200 The roster with the new marks */ Roster;
export type MarkRosterApiArg = {
  id: SlotId;
  markRequest: MarkRequest;
};
export type GetRosterApiResponse =
  /** status 200 The slot and its members */ Roster;
export type GetRosterApiArg = {
  id: SlotId;
};
export type ListTrainersApiResponse =
  /** status 200 Everyone who can teach, by name */ TrainerPage;
export type ListTrainersApiArg = void;
export type ListUnmatchedPunchesApiResponse =
  /** status 200 One item per ID, newest first */ UnmatchedPunchPage;
export type ListUnmatchedPunchesApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
  /** True lists the ignored IDs instead. */
  isIgnored?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetUnmatchedCountsApiResponse =
  /** status 200 How many IDs no member has */ UnmatchedCounts;
export type GetUnmatchedCountsApiArg = {
  /** Defaults to all of the caller's branches. */
  branchId?: BranchId;
};
export type IgnoreBiometricIdApiResponse =
  /** status 200 The ignored or restored ID */ UnmatchedPunch;
export type IgnoreBiometricIdApiArg = {
  ignorePunchesRequest: IgnorePunchesRequest;
};
export type LinkBiometricIdApiResponse =
  /** status 200 The member; earlier punches are now attendance */ Member;
export type LinkBiometricIdApiArg = {
  linkPunchesRequest: LinkPunchesRequest;
};
export type ListUsersApiResponse =
  /** status 200 The gym's admins, staff and trainers */ UserPage;
export type ListUsersApiArg = void;
export type CreateUserApiResponse = /** status 200 The new user */ User;
export type CreateUserApiArg = {
  createUserRequest: CreateUserRequest;
};
export type UpdateUserApiResponse = /** status 200 The updated user */ User;
export type UpdateUserApiArg = {
  id: UserId;
  updateUserRequest: UpdateUserRequest;
};
export type ListVisitorsApiResponse =
  /** status 200 Members of any branch with this number */ VisitorPage;
export type ListVisitorsApiArg = {
  /** The whole number, in national or international form. */
  phone: string;
};
export type JoinWaitlistApiResponse =
  /** status 200 The booking: `waitlisted`, or `booked` when a seat was free */ Booking;
export type JoinWaitlistApiArg = {
  bookingRequest: BookingRequest;
};
export type Money = string;
export type BranchId = string;
export type UserId = string;
export type AdjustmentId = string;
export type AdjustmentKind =
  | "cancellation_credit"
  | "opening_balance"
  | "joining_fee"
  | "write_off"
  | "other";
export type MemberId = string;
export type MembershipId = string;
export type Adjustment = {
  /** Positive for a charge, negative for a credit. */
  amount: Money;
  branchId: BranchId;
  createdAt: string;
  createdBy: UserId;
  date: string;
  id: AdjustmentId;
  kind: AdjustmentKind;
  memberId: MemberId;
  membershipId: MembershipId | null;
  reason: string;
};
export type ErrorCode =
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "request_incomplete"
  | "payload_too_large"
  | "invalid_field"
  | "rate_limited"
  | "idempotency_conflict"
  | "internal"
  | "database_unavailable"
  | "account_not_found"
  | "invalid_code"
  | "account_locked"
  | "mail_unavailable"
  | "passkeys_unavailable"
  | "passkey_unknown"
  | "passkey_refused"
  | "passkey_limit_reached"
  | "gym_not_set_up"
  | "gym_already_set_up"
  | "user_already_exists"
  | "last_admin"
  | "locale_fixed"
  | "import_file_unreadable"
  | "import_file_protected"
  | "import_file_empty"
  | "import_columns_missing"
  | "import_date_order_required"
  | "plan_inactive"
  | "membership_overlap"
  | "membership_cancelled"
  | "membership_ended"
  | "freeze_overlap"
  | "freeze_ended"
  | "freeze_has_attendance"
  | "payment_not_pending"
  | "payment_not_refundable"
  | "refund_exceeds_payment"
  | "export_changed"
  | "no_active_plan"
  | "not_checked_in"
  | "reminder_not_needed"
  | "class_full"
  | "weekly_limit_reached"
  | "already_booked"
  | "already_waitlisted"
  | "no_sessions_left"
  | "slot_cancelled"
  | "slot_started"
  | "slot_ended"
  | "already_marked"
  | "marking_closed"
  | "capacity_below_booked"
  | "trainer_clash"
  | "room_clash"
  | "batch_ended"
  | "closure_overlap"
  | "closure_ended";
export type ErrorResponse = {
  code: ErrorCode;
  /** For `invalid_field`: the path of the request field, such as `payment.amount`, and its fault.
    For `trainer_clash` and `room_clash`: the request field and the name of the other class. */
  fields?: {
    [key: string]: string;
  };
  /** Technical English. Clients map `code` to their own words. */
  message: string;
};
export type InputDate = string;
export type Note = string;
export type AdjustmentRequest = {
  /** Positive for a charge. Negative for a credit, which needs an admin. */
  amount: Money;
  date?: InputDate | null;
  id: AdjustmentId;
  /** Any but `cancellation_credit`, which only a cancellation creates. */
  kind: AdjustmentKind;
  memberId: MemberId;
  reason: Note;
};
export type AttendanceId = string;
export type PhotoId = string;
export type AttendanceSource = "manual" | "biometric" | "pass" | "roster";
export type Attendance = {
  /** With no `checkOut`, the member counts as inside until this instant. */
  autoCloseAt: string;
  branchId: BranchId;
  checkIn: string;
  checkOut: string | null;
  id: AttendanceId;
  /** A device admitted the member with no active plan, and staff have not resolved it. */
  isFlagged: boolean;
  /** The member's own branch; differs from `branchId` for a visitor. */
  memberBranchId: BranchId;
  memberId: MemberId;
  memberName: string;
  overrideReason: string | null;
  photoId: PhotoId | null;
  source: AttendanceSource;
  undoneAt: string | null;
};
export type AttendancePage = {
  items: Attendance[];
  nextCursor: string | null;
};
export type CheckInToken = string;
export type ShortText = string;
export type CheckInRequest = {
  branchId: BranchId;
  /** At most 30 days old. Absent or in the future means now. */
  checkIn?: string | null;
  checkInToken?: CheckInToken | null;
  id: AttendanceId;
  memberId: MemberId;
  overrideReason?: Note | null;
  visitorPhone?: ShortText | null;
};
export type CheckOutRequest = {
  /** At most 30 days old. Absent or in the future means now. */
  checkOut?: string | null;
  /** Identifies this request, not the attendance. */
  id: string;
  memberId: MemberId;
};
export type AttendanceCounts = {
  openCount: number;
  todayCount: number;
};
export type OverrideRequest = {
  reason: Note;
};
export type AuditAction =
  | "check_in_overridden"
  | "check_in_undone"
  | "discount_given"
  | "adjustment_added"
  | "payment_refunded"
  | "payment_corrected"
  | "payment_confirmed"
  | "payment_failed"
  | "membership_frozen"
  | "membership_unfrozen"
  | "membership_cancelled"
  | "plan_changed"
  | "member_deleted"
  | "member_restored"
  | "member_erased"
  | "members_imported"
  | "data_exported"
  | "user_invited"
  | "user_renamed"
  | "user_role_changed"
  | "user_branches_changed"
  | "user_deactivated"
  | "user_reactivated"
  | "setting_changed"
  | "branch_added"
  | "branch_renamed"
  | "branch_closed"
  | "branch_reopened"
  | "device_added"
  | "device_changed"
  | "device_address_approved"
  | "device_key_rotated"
  | "device_removed";
export type AuditEntryId = string;
export type AuditEntry = {
  action: AuditAction;
  amount: Money | null;
  createdAt: string;
  id: AuditEntryId;
  memberId: MemberId | null;
  memberName: string | null;
  newValue: string | null;
  oldValue: string | null;
  reason: string | null;
  /** A plan's name, a receipt number, a user's name, or the field name of a setting. */
  subject: string | null;
  userId: UserId;
  userName: string;
};
export type AuditEntryPage = {
  items: AuditEntry[];
  nextCursor: string | null;
};
export type Email = string;
export type CodeRequest = {
  email: Email;
};
export type PasskeyPlatform = "android" | "ios";
export type SignInMethods = {
  /** The platforms for which passkeys are configured. One-time codes always work. */
  passkeyPlatforms: PasskeyPlatform[];
};
export type CeremonyId = string;
export type PasskeyChallenge = {
  ceremonyId: CeremonyId;
  /** WebAuthn's `publicKey` options, in their JSON form. */
  options: {
    [key: string]: unknown;
  };
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type AssertionRequest = {
  ceremonyId: CeremonyId;
  /** The authenticator's authentication response, in WebAuthn's JSON form. */
  credential: {
    [key: string]: unknown;
  };
};
export type RefreshRequest = {
  refreshToken: string;
};
export type GymId = string;
export type SwitchGymRequest = {
  gymId: GymId | null;
};
export type VerifyRequest = {
  code: ShortText;
  email: Email;
};
export type BackupStatus = {
  /** The gym's data has had no backup for more than two days. */
  isOverdue: boolean;
  /** Whether this server makes nightly backups. */
  isScheduled: boolean;
  lastSuccessAt: string | null;
};
export type BatchId = string;
export type StartTime = string;
export type Weekdays = number[];
export type BatchRecord = {
  branchId: BranchId;
  capacity: number;
  durationMin: number;
  /** The last date that may have a slot; `null` while the batch has no end. */
  endDate: string | null;
  id: BatchId;
  name: string;
  room: string | null;
  startTime: StartTime;
  trainerId: UserId;
  weekdays: Weekdays;
};
export type Batch = BatchRecord & {
  isTrainerActive: boolean;
  trainerName: string;
};
export type BatchPage = {
  items: Batch[];
  nextCursor: string | null;
};
export type Capacity = number;
export type DurationMin = number;
export type Name = string;
export type BatchRequest = {
  /** An update cannot change it. */
  branchId: BranchId;
  capacity: Capacity;
  durationMin: DurationMin;
  id?: BatchId | null;
  name: Name;
  room?: Name | null;
  startTime: StartTime;
  trainerId: UserId;
  weekdays: Weekdays;
};
export type BatchEndingRequest = {
  endDate?: InputDate | null;
};
export type BookingId = string;
export type SlotId = string;
export type BookingState =
  "waitlisted" | "booked" | "cancelled" | "attended" | "no_show";
export type BookingRecord = {
  cancelledAt: string | null;
  createdAt: string;
  id: BookingId;
  /** Cancelled after the cut-off. It counts toward the weekly limit and becomes `no_show`. */
  isLateCancellation: boolean;
  memberId: MemberId;
  slotId: SlotId;
  state: BookingState;
};
export type SlotRecord = {
  attendedCount: number;
  batchId: BatchId;
  bookedCount: number;
  branchId: BranchId;
  cancellationReason: string | null;
  capacity: number;
  endsAt: string;
  hasSubstitute: boolean;
  id: SlotId;
  localDate: string;
  name: string;
  /** Members marked absent, and late cancellations once the slot has passed. */
  noShowCount: number;
  room: string | null;
  startsAt: string;
  trainerId: UserId;
  waitlistCount: number;
};
export type SlotState = "open" | "full" | "cancelled" | "done";
export type Slot = SlotRecord & {
  branchName: string;
  /** After this instant a cancellation is late and the waitlist is no longer promoted. */
  cutoffAt: string;
  state: SlotState;
  trainerName: string;
};
export type Booking = BookingRecord & {
  slot: Slot;
  /** 1 for the next member to be promoted; `null` unless the state is `waitlisted`. */
  waitlistPosition: number | null;
};
export type BookingPage = {
  items: Booking[];
  nextCursor: string | null;
};
export type BookingRequest = {
  id: BookingId;
  memberId: MemberId;
  slotId: SlotId;
};
export type DayAllowance = {
  date: string;
  /** Sessions that no upcoming booking holds; `null` unless a sessions plan covers the day. */
  freeSessionCount: number | null;
  hasPlan: boolean;
  weeklyLimit: number | null;
};
export type BookingWeek = {
  /** Seats, waitlist entries and late cancellations. */
  bookings: Booking[];
  /** One entry per day, from Monday, because the plan can change within the week. */
  days: DayAllowance[];
  /** Seats and late cancellations. */
  usedCount: number;
  weekStart: string;
};
export type Branch = {
  id: BranchId;
  name: string;
};
export type BranchRequest = {
  name: Name;
};
export type PlanPhase = "none" | "upcoming" | "current" | "used_up" | "ended";
export type MemberStatus = "active" | "expiring" | "expired" | "frozen";
export type MemberSummary = {
  /** Positive when the member owes money, negative when they are in credit. */
  balance: Money;
  /** The due date of the oldest charge that is not cleared. */
  dueSince: string | null;
  /** The latest end date of the memberships that are neither cancelled nor used up. */
  endDate: string | null;
  /** The last frozen day, while the status is `frozen`. */
  frozenUntil: string | null;
  planName: string | null;
  planPhase: PlanPhase;
  /** The sessions left in total, when the plan named by `planName` is measured in sessions. */
  sessionsLeft: number | null;
  startDate: string | null;
  status: MemberStatus;
};
export type Gender = "female" | "male" | "other";
export type Member = MemberSummary & {
  biometricId: string | null;
  birthDate: string | null;
  branchId: BranchId;
  deletedAt: string | null;
  email: string | null;
  emergencyContact: string | null;
  /** Present once the personal details are erased; `phone` is then empty. */
  erasedAt?: string;
  gender: Gender | null;
  id: MemberId;
  joinedOn: string;
  name: string;
  phone: string;
  photoId: PhotoId | null;
};
export type DirectoryChanges = {
  /** The `cursor` of the next request; null while the branch has never had a member. */
  cursor: string | null;
  /** True when the next request should follow at once. */
  hasMore: boolean;
  /** True when the request had no cursor of this database. Discard the copy before applying. */
  isReset: boolean;
  /** The members who were added or changed. */
  members: Member[];
  /** The members who were deleted or moved to another branch. */
  removedIds: MemberId[];
};
export type CashReconciliationId = string;
export type CashReconciliation = {
  branchId: BranchId;
  countedAt: string;
  countedCash: Money;
  date: string;
  /** `openingCash` plus the cash revenue at `countedAt`. */
  expectedCash: Money;
  id: CashReconciliationId;
  note: string | null;
  /** The cash in the drawer before the day's first payment. */
  openingCash: Money;
  /** Of all methods, at `countedAt`. */
  revenue: Money;
  userName: string;
};
export type CashReconciliationPage = {
  items: CashReconciliation[];
  nextCursor: string | null;
};
export type NonNegativeAmount = string;
export type CashReconciliationRequest = {
  branchId: BranchId;
  countedCash: NonNegativeAmount;
  /** Today or earlier. */
  date: InputDate;
  id: CashReconciliationId;
  note?: Note | null;
  openingCash?: NonNegativeAmount | null;
};
export type Visitor = {
  id: MemberId;
  name: string;
  photoId: PhotoId | null;
  planPhase: PlanPhase;
  status: MemberStatus;
};
export type CheckInTokenHolder = {
  member: Member | null;
  visitor: Visitor;
};
export type CheckInTokenBody = {
  token: CheckInToken;
};
export type ClosureId = string;
export type Closure = {
  branchId: BranchId;
  /** The last closed day. */
  endDate: string;
  extendsPlans: boolean;
  id: ClosureId;
  reason: string;
  startDate: string;
};
export type ClosurePage = {
  items: Closure[];
  nextCursor: string | null;
};
export type ClosureRequest = {
  branchId: BranchId;
  endDate: InputDate;
  /** Extends the plans of the branch's members by the days that each loses. */
  extendsPlans: boolean;
  id: ClosureId;
  reason: Note;
  startDate: InputDate;
};
export type ClosurePreview = {
  /** Members who hold a seat or wait for one, and would be told. */
  bookedMemberCount: number;
  /** Members of the branch who hold a plan on a closed day. */
  coveredMemberCount: number;
  /** Slots that exist and would be cancelled. Later ones are created cancelled. */
  slotCount: number;
};
export type ClosurePeriod = {
  branchId: BranchId;
  /** The last closed day. A closure lasts at most 90 days. */
  endDate: InputDate;
  /** Today or later. */
  startDate: InputDate;
};
export type RevenueTotals = {
  collected: Money;
  paymentCount: number;
  refundCount: number;
  refunded: Money;
  /** `collected` minus `refunded`. */
  total: Money;
};
export type CollectorRevenue = {
  cashTotal: Money;
  name: string;
  paymentCount: number;
  total: Money;
  userId: UserId;
};
export type PaymentMethod = "cash" | "card" | "bank" | "online";
export type MethodRevenue = {
  method: PaymentMethod;
  total: Money;
};
export type PaymentId = string;
export type RevenueEntry = {
  amount: Money;
  collectedBy: UserId;
  collectorName: string;
  id: string;
  localDate: string;
  memberName: string;
  method: PaymentMethod;
  occurredAt: string;
  paymentId: PaymentId;
  receiptNo: string | null;
};
export type DailyRevenue = RevenueTotals & {
  byCollector: CollectorRevenue[];
  byMethod: MethodRevenue[];
  /** Cash payments minus cash refunds. */
  cashTotal: Money;
  date: string;
  /** The opening cash of the branch's latest count up to this date, or 0. */
  lastOpeningCash: Money;
  /** Check-ins from before the latest count that reached the server after it. */
  lateCheckInCount: number;
  /** The payments and refunds of this date that the latest count did not include. */
  lateEntries: RevenueEntry[];
  /** The counts of this date, latest first. */
  reconciliations: CashReconciliation[];
};
export type MemberTotals = {
  activeCount: number;
  /** Members whose balance is above 0. */
  debtorCount: number;
  dueAmount: Money;
  expiredCount: number;
  expiringCount: number;
  frozenCount: number;
  totalCount: number;
};
export type Dashboard = {
  checkInCount: number;
  /** 24 counts, indexed by local hour. */
  checkInsByHour: number[];
  /** Today in the gym's time zone. */
  date: string;
  endingTodayCount: number;
  /** Members who joined on each of the last 30 days, today last. */
  joinsByDay: number[];
  members: MemberTotals;
  openAttendanceCount: number;
  overdueAmount: Money;
  /** Members whose oldest uncleared charge was due yesterday or earlier. */
  overdueCount: number;
  paymentCount: number;
  /** Today's payments minus today's refunds. */
  revenue: Money;
  /** The last 14 days, today last. */
  revenueByDay: Money[];
};
export type MemberPage = {
  items: Member[];
  nextCursor: string | null;
};
export type PunchOutcome =
  | "checked_in"
  | "checked_out"
  | "no_active_plan"
  | "duplicate"
  | "not_inside"
  | "unmatched"
  | "before_registration"
  | "in_future";
export type PunchResult = {
  outcome: PunchOutcome;
};
export type BiometricId = string;
export type PunchRequest = {
  biometricId: BiometricId;
  deviceKey: string;
  timestamp: string;
};
export type DeviceDirection = "entry" | "exit" | "both";
export type DeviceId = string;
export type DeviceRecord = {
  branchId: BranchId;
  createdAt: string;
  direction: DeviceDirection;
  id: DeviceId;
  lastSeenAt: string | null;
  name: string;
  /** Another address that used `serialNumber` and is refused until approved. */
  pendingAddress: string | null;
  /** The only IP address from which `serialNumber` is accepted. */
  pinnedAddress: string | null;
  /** Null for a device that posts to `/device/punch` with a key. */
  serialNumber: string | null;
};
export type SyncState =
  | "never_connected"
  | "synced"
  | "offline"
  | "address_changed"
  | "wrong_mode"
  | "wrong_clock";
export type Device = DeviceRecord & {
  syncState: SyncState;
};
export type DevicePage = {
  items: Device[];
  nextCursor: string | null;
};
export type DeviceWithKey = Device & {
  /** Returned once, since only its hash is stored. Null for a device with a serial number. */
  deviceKey: string | null;
};
export type SerialNumber = string;
export type CreateDeviceRequest = {
  branchId: BranchId;
  direction?: DeviceDirection | null;
  id?: DeviceId | null;
  name: Name;
  serialNumber?: SerialNumber | null;
};
export type UpdateDeviceRequest = {
  /** Applies to punches that arrive from now on. */
  direction: DeviceDirection;
  name: Name;
};
export type ApproveAddressRequest = {
  /** The `pendingAddress` that the user saw. Refused if another has replaced it. */
  address: ShortText;
};
export type PunchStatus =
  | "matched"
  | "undone"
  | "unmatched"
  | "ignored"
  | "before_registration"
  | "in_future";
export type FlaggedPunch = {
  biometricId: string;
  punchedAt: string;
  receivedAt: string;
  /** `before_registration` or `in_future`. */
  status: PunchStatus;
};
export type FlaggedPunchPage = {
  items: FlaggedPunch[];
  nextCursor: string | null;
};
export type UnreadablePunch = {
  line: string;
  receivedAt: string;
};
export type UnreadablePunchPage = {
  items: UnreadablePunch[];
  nextCursor: string | null;
};
export type DeliveryChannel = "pending" | "app" | "email" | "none";
export type ReminderKind = "due" | "renewal";
export type Reminder = {
  channel: DeliveryChannel;
  kind: ReminderKind;
  memberId: MemberId;
  sentAt: string;
};
export type Due = {
  balance: Money;
  /** 0 when the oldest charge that is not cleared is due today or later. */
  daysOverdue: number;
  lastReminder: Reminder | null;
  member: Member;
  memberId: MemberId;
};
export type DuePage = {
  items: Due[];
  nextCursor: string | null;
  /** The sum over all pages. */
  totalAmount: Money;
  /** The count over all pages. */
  totalCount: number;
};
export type DueRemindersResult = {
  /** Set while members remain; repeat the request with it. */
  nextCursor: string | null;
  sentCount: number;
  /** Members who had already been reminded today. */
  skippedCount: number;
  /** Members with no e-mail address, whom neither the app nor an e-mail can reach. */
  unreachableCount: number;
};
export type DueRemindersRequest = {
  branchId?: BranchId | null;
  /** The `nextCursor` of the previous reply. */
  cursor?: string | null;
};
export type ExpiringMember = {
  lastReminder: Reminder | null;
  member: Member;
};
export type ExpiringMemberPage = {
  items: ExpiringMember[];
  nextCursor: string | null;
};
export type CountryCode = string;
export type Currency = string;
export type TaxRate = string;
export type GymTimeZone = string;
export type Gym = {
  address: string | null;
  autoCheckOutHours: number;
  cancelCutoffHours: number;
  countryCode: CountryCode;
  createdAt: string;
  currency: Currency;
  id: GymId;
  name: string;
  receiptPrefix: string;
  reminderLeadDays: number;
  taxId: string | null;
  taxRate: TaxRate | null;
  timezone: GymTimeZone;
};
export type GymSetupRequest = {
  branchName: Name;
  countryCode: CountryCode;
  currency: Currency;
  name: Name;
  ownerName?: Name | null;
  timezone: GymTimeZone;
};
export type GymSettings = {
  gym: Gym;
  /** Whether a payment or an attendance has fixed the country, currency and time zone. */
  isLocaleFixed: boolean;
  nextReceiptNumber: number;
};
export type AutoCheckOutHours = number;
export type CancelCutoffHours = number;
export type ReceiptNumber = number;
export type ReceiptPrefix = string;
export type ReminderLeadDays = number;
export type GymSettingsRequest = {
  address?: Note | null;
  autoCheckOutHours?: AutoCheckOutHours | null;
  cancelCutoffHours?: CancelCutoffHours | null;
  countryCode?: CountryCode | null;
  currency?: Currency | null;
  name?: Name | null;
  nextReceiptNumber?: ReceiptNumber | null;
  receiptPrefix?: ReceiptPrefix | null;
  reminderLeadDays?: ReminderLeadDays | null;
  taxId?: ShortText | null;
  taxRate?: TaxRate | null;
  timezone?: GymTimeZone | null;
};
export type Role = "admin" | "staff" | "trainer" | "member";
export type GymUser = {
  gymId: GymId | null;
  gymName: string | null;
  role: Role;
  userId: UserId;
};
export type Me = {
  /** An employee's branches, or the branches of a member's profiles. */
  branches: Branch[];
  email: string;
  gym: Gym | null;
  /** Every user of the caller's account, this one included. */
  gymUsers: GymUser[];
  id: UserId;
  /** The caller's own member profiles. */
  members: Member[];
  name: string;
  role: Role;
};
export type NotificationPreferences = {
  /** Whether the app schedules local notifications before a booked class. */
  classAlerts: boolean;
  classEmails: boolean;
  dueEmails: boolean;
  /** Whether the app schedules local notifications before a plan ends. */
  expiryAlerts: boolean;
  renewalEmails: boolean;
};
export type TeachingTotals = {
  attendedCount: number;
  bookedCount: number;
  capacity: number;
  slotCount: number;
};
export type TeachingSummary = {
  month: TeachingTotals;
  week: TeachingTotals;
  year: TeachingTotals;
};
export type ImportField =
  | "name"
  | "first_name"
  | "last_name"
  | "phone"
  | "email"
  | "gender"
  | "birth_date"
  | "emergency_contact"
  | "biometric_id"
  | "branch"
  | "plan"
  | "joined_on"
  | "start_date"
  | "end_date"
  | "sessions_left"
  | "balance";
export type ImportColumn = {
  field: ImportField | null;
  /** Empty when the column has no header. */
  header: string;
  /** The column's first value, or empty. */
  sample: string;
};
export type DateOrder = "day_first" | "month_first";
export type ImportLayout = {
  /** A date that differs between the two orders. With a null `dateOrder`, the user must choose. */
  ambiguousDate: string | null;
  columns: ImportColumn[];
  dateOrder: DateOrder | null;
  /** Whether `columns` include a name and a phone number. */
  hasRequiredFields: boolean;
  sheetName: string | null;
  /** The visible sheets of a workbook that are not empty. */
  sheetNames: string[];
};
export type PreviewRow = MemberSummary & {
  birthDate: string | null;
  email: string | null;
  joinedOn: string;
  name: string;
  phone: string;
  rowNumber: number;
};
export type RejectionCause =
  | "unclosed_quote"
  | "extra_cells"
  | "missing_name"
  | "missing_phone"
  | "invalid_text"
  | "invalid_phone"
  | "phone_lost_digits"
  | "invalid_email"
  | "invalid_gender"
  | "invalid_date"
  | "ambiguous_date"
  | "end_before_start"
  | "invalid_sessions"
  | "missing_sessions"
  | "invalid_amount"
  | "ambiguous_amount"
  | "conflicting_balance"
  | "unknown_branch"
  | "duplicate_biometric_id";
export type RejectedRow = {
  cause: RejectionCause;
  /** The row's cells, in the order of `columns`. */
  cells: string[];
  field: ImportField | null;
  /** 1-based, as a spreadsheet program shows it. */
  rowNumber: number;
  /** The cell at fault, or empty. */
  value: string;
};
export type MemberImport = ImportLayout & {
  /** In a dry run, the members that would be created. */
  createdCount: number;
  /** The sum of the opening balances above 0. */
  dueAmount: Money;
  /** Rows of people who are already in the gym or in another row. */
  matchedCount: number;
  /** Plans that are created inactive. */
  newPlanNames: string[];
  /** The first 20 created members. */
  previewRows: PreviewRow[];
  rejectedRows: RejectedRow[];
};
export type MemberImportForm = {
  /** The branch of rows that name none. */
  branchId: BranchId;
  dateOrder?: DateOrder | null;
  /** When true, nothing is saved. */
  dryRun: boolean;
  /** CSV, xlsx, xls or ods, of at most 10 MB and 50,000 member rows. */
  file: Blob;
  /** A JSON array with an `ImportField` or null for each of the reply's `columns`. */
  mapping?: string | null;
  sheetName?: string | null;
};
export type MemberRequest = {
  biometricId?: BiometricId | null;
  birthDate?: InputDate | null;
  branchId: BranchId;
  email?: Email | null;
  emergencyContact?: ShortText | null;
  gender?: Gender | null;
  id?: MemberId | null;
  name: Name;
  /** In the national form of the gym's country, or with + and a country code. */
  phone: ShortText;
};
export type PlanId = string;
export type PlanType = "days" | "calendar_month" | "sessions";
export type Membership = {
  cancelledAt: string | null;
  createdAt: string;
  discount: Money;
  durationValue: number;
  /** The last day covered, frozen days included. */
  endDate: string;
  id: MembershipId;
  maxBookingsPerWeek: number | null;
  memberId: MemberId;
  planId: PlanId;
  planName: string;
  planType: PlanType;
  price: Money;
  sessionsLeft: number | null;
  startDate: string;
};
export type MembershipEventId = string;
export type MembershipEventKind =
  | "frozen"
  | "unfrozen"
  | "freeze_removed"
  | "extended"
  | "extension_removed"
  | "rescheduled"
  | "cancelled"
  | "plan_changed";
export type MembershipEvent = {
  createdAt: string;
  creditAmount: Money | null;
  /** With `lastDate`: the days frozen, taken back or closed; for `rescheduled`, the new dates. */
  firstDate: string | null;
  id: MembershipEventId;
  kind: MembershipEventKind;
  lastDate: string | null;
  /** `null` for the member, unless it is the reason of a closure. */
  reason: string | null;
  userName: string;
};
export type FreezeId = string;
export type Freeze = {
  /** The last frozen day. */
  endDate: string;
  id: FreezeId;
  memberId: MemberId;
  membershipId: MembershipId;
  startDate: string;
};
export type MembershipState = "upcoming" | "active" | "expired" | "cancelled";
export type MembershipDetails = Membership & {
  /** What happened after the sale, oldest first. */
  events: MembershipEvent[];
  freezes: Freeze[];
  state: MembershipState;
};
export type MembershipPage = {
  items: MembershipDetails[];
  nextCursor: string | null;
};
export type Photo = {
  /** A JPEG, PNG or WebP image in a request; a JPEG in a reply. */
  base64: string;
};
export type StatementSource = {
  adjustmentKind: AdjustmentKind | null;
  discount: Money | null;
  method: PaymentMethod | null;
  paymentId: PaymentId | null;
  planName: string | null;
  /** `null` for the member: a reason is the desk's note. */
  reason: string | null;
  receiptNo: string | null;
};
export type StatementLineKind = "adjustment" | "sale" | "refund" | "payment";
export type StatementLine = StatementSource & {
  /** The effect on the balance: positive for a charge or a refund. */
  amount: Money;
  /** The balance after this line. */
  balance: Money;
  date: string;
  id: string;
  kind: StatementLineKind;
};
export type PaymentStatus = "pending" | "paid" | "failed" | "refunded";
export type Payment = {
  amount: Money;
  branchId: BranchId;
  collectedBy: UserId;
  externalRef: string | null;
  id: PaymentId;
  memberId: MemberId;
  memberName: string;
  membershipId: MembershipId | null;
  method: PaymentMethod;
  note: string | null;
  paidAt: string;
  /** `null` until the payment is paid. */
  receiptNo: string | null;
  refundedAmount: Money;
  status: PaymentStatus;
  taxRate: TaxRate | null;
};
export type Statement = {
  balance: Money;
  /** Sales and adjustments. */
  chargedAmount: Money;
  /** Newest first. */
  lines: StatementLine[];
  /** Payments minus refunds. */
  paidAmount: Money;
  /** Payments that are not confirmed yet, and so not part of the balance. */
  pendingPayments: Payment[];
};
export type Sale = Membership & {
  payment: Payment | null;
};
export type SalePayment = {
  /** 0 records no payment. */
  amount: NonNegativeAmount;
  externalRef?: ShortText | null;
  id: PaymentId;
  isPending?: boolean | null;
  method: PaymentMethod;
  note?: Note | null;
};
export type SaleRequest = {
  branchId?: BranchId | null;
  discount?: NonNegativeAmount | null;
  id: MembershipId;
  memberId: MemberId;
  payment?: SalePayment | null;
  planId: PlanId;
  startDate?: InputDate | null;
};
export type Quote = {
  /** The balance after the sale and before any payment. */
  balance: Money;
  discount: Money;
  endDate: string;
  /** `price` minus `discount`. */
  netPrice: Money;
  previousBalance: Money;
  price: Money;
  startDate: string;
};
export type QuoteRequest = {
  discount?: NonNegativeAmount | null;
  memberId: MemberId;
  planId: PlanId;
  startDate?: InputDate | null;
};
export type MembershipCancellationRequest = {
  creditAmount?: NonNegativeAmount | null;
  reason: Note;
};
export type SideEffects = {
  /** The queued renewals that move, with their new dates. */
  movedRenewals: Membership[];
  /** The future freezes that are removed. */
  removedFreezes: Freeze[];
};
export type Credit = {
  /** `maxAmount` without attendance. Otherwise `unusedCount / totalCount` of the price minus the
    discount, less `writtenOffAmount`, and at least 0. */
  defaultAmount: Money;
  hasAttendance: boolean;
  /** The price minus the discount and `writtenOffAmount`. */
  maxAmount: Money;
  totalCount: number;
  /** Days from today on, frozen days excepted, or sessions left. */
  unusedCount: number;
  /** The part of the charge that was written off. It was never paid, so it is not credited. */
  writtenOffAmount: Money;
};
export type CancellationPreview = SideEffects & {
  /** The balance after the credit. */
  balance: Money;
  credit: Credit;
  creditAmount: Money;
  previousBalance: Money;
};
export type CancellationPreviewRequest = {
  creditAmount?: NonNegativeAmount | null;
};
export type FreezeDayCount = number;
export type FreezeRequest = {
  dayCount: FreezeDayCount;
  id: FreezeId;
  reason?: Note | null;
  /** A day that the membership covers. It may be past if the member has not attended since. */
  startDate: InputDate;
};
export type FreezePreview = SideEffects & {
  endDate: string;
  /** With `lastDate`: the days to freeze, or the unused days that an unfreeze takes back. */
  firstDate: string;
  lastDate: string;
  previousEndDate: string;
};
export type FreezePreviewRequest = {
  dayCount: FreezeDayCount;
  startDate: InputDate;
};
export type PlanChangeRequest = {
  branchId?: BranchId | null;
  creditAmount?: NonNegativeAmount | null;
  discount?: NonNegativeAmount | null;
  /** The id of the new membership. */
  id: MembershipId;
  payment?: SalePayment | null;
  planId: PlanId;
};
export type PlanChangePreview = {
  cancellation: CancellationPreview;
  /** Its `balance` is the balance after both steps. */
  quote: Quote;
};
export type PlanChangePreviewRequest = {
  creditAmount?: NonNegativeAmount | null;
  discount?: NonNegativeAmount | null;
  planId: PlanId;
};
export type UnfreezeRequest = {
  freezeId: FreezeId;
  /** Makes the request idempotent. */
  id: string;
};
export type UnfreezePreviewRequest = {
  freezeId: FreezeId;
};
export type NotificationId = string;
export type NotificationKind =
  | "due"
  | "renewal"
  | "class_cancelled"
  | "class_changed"
  | "class_assigned"
  | "waitlist_promoted"
  | "booking_released"
  | "branch_closed"
  | "check_in_flagged";
export type Notification = {
  body: string;
  createdAt: string;
  id: NotificationId;
  kind: NotificationKind;
  memberId: MemberId | null;
  memberName: string | null;
  readAt: string | null;
  slotDate: string | null;
  slotId: SlotId | null;
  title: string;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
};
export type AcknowledgementRequest = {
  ids: NotificationId[];
};
export type ReadRequest = {
  /** Absent means all of the caller's notifications. */
  ids?: NotificationId[] | null;
};
export type NotificationSummary = {
  /** The notifications that the app should show and acknowledge, newest first. */
  undelivered: Notification[];
  unreadCount: number;
};
export type PasskeyId = string;
export type Passkey = {
  createdAt: string;
  id: PasskeyId;
  lastUsedAt: string | null;
  name: string;
};
export type PasskeyList = {
  items: Passkey[];
};
export type PasskeyRequest = {
  ceremonyId: CeremonyId;
  /** The authenticator's registration response, in WebAuthn's JSON form. */
  credential: {
    [key: string]: unknown;
  };
  name: Name;
};
export type PaymentPage = {
  items: Payment[];
  nextCursor: string | null;
};
export type PositiveAmount = string;
export type PaymentRequest = {
  amount: PositiveAmount;
  branchId: BranchId;
  externalRef?: ShortText | null;
  id: PaymentId;
  /** Saves a bank or online payment that has not arrived yet. */
  isPending?: boolean | null;
  memberId: MemberId;
  method: PaymentMethod;
  note?: Note | null;
  /** At most 30 days old. Absent or in the future means now. */
  paidAt?: string | null;
};
export type PaymentCorrectionRequest = {
  amount: PositiveAmount;
  externalRef?: ShortText | null;
  /** The id of the new payment. */
  id: PaymentId;
  memberId?: MemberId | null;
  method: PaymentMethod;
  note?: Note | null;
  reason: Note;
};
export type RefundId = string;
export type Refund = {
  amount: Money;
  id: RefundId;
  paymentId: PaymentId;
  /** `null` for the member: a reason is the desk's note. */
  reason: string | null;
  refundedAt: string;
  replacementPaymentId: PaymentId | null;
  userName: string;
};
export type PaymentContext = {
  branchName: string;
  collectorName: string;
  correctedPaymentId: PaymentId | null;
  planName: string | null;
  /** Oldest first. */
  refunds: Refund[];
};
export type PaymentDetails = PaymentContext & {
  /** Whether the caller may correct the payment now. */
  isCorrectable: boolean;
  payment: Payment;
};
export type ReceiptSnapshot = {
  /** The member's balance after the payment. */
  balance: Money;
  branchName: string;
  collectorName: string;
  endDate: string | null;
  gymAddress: string | null;
  gymName: string;
  gymTaxId: string | null;
  memberName: string;
  planName: string | null;
  receiptNo: string;
  startDate: string | null;
};
export type Receipt = ReceiptSnapshot & {
  payment: Payment;
  taxAmount: Money | null;
};
export type RefundRequest = {
  amount: PositiveAmount;
  id: RefundId;
  reason: Note;
};
export type Plan = {
  active: boolean;
  durationValue: number;
  id: PlanId;
  /** `null` means unlimited. */
  maxBookingsPerWeek: number | null;
  name: string;
  price: Money;
  type: PlanType;
};
export type PlanPage = {
  items: Plan[];
  nextCursor: string | null;
};
export type DurationValue = number;
export type WeeklyBookingLimit = number;
export type PlanRequest = {
  /** Defaults to `true`. */
  active?: boolean | null;
  durationValue: DurationValue;
  id?: PlanId | null;
  maxBookingsPerWeek?: WeeklyBookingLimit | null;
  name: Name;
  price: NonNegativeAmount;
  type: PlanType;
};
export type ReminderRequest = {
  kind: ReminderKind;
  memberId: MemberId;
};
export type AbsentMember = {
  /** Null for a member who has never checked in. */
  lastAttendanceDate: string | null;
  member: Member;
};
export type AbsentMemberPage = {
  items: AbsentMember[];
  nextCursor: string | null;
};
export type ReportPeriod = {
  from: string;
  to: string;
};
export type CountPoint = {
  count: number;
  date: string;
};
export type SlotTotals = {
  attendedCount: number;
  bookedCount: number;
  capacity: number;
  /** `bookedCount` as a percentage of `capacity`. */
  fillPercentage: number | null;
  noShowCount: number;
  slotCount: number;
};
export type AttendanceReport = {
  /** Of the attendance that has a check-out. */
  averageDurationMin: number | null;
  checkInCount: number;
  /** Check-ins divided by the average count of members with a membership, up to today. */
  checkInsPerMember: number | null;
  /** 7 rows, Monday first, of 24 counts indexed by local hour. */
  heatMap: number[][];
  previousCheckInCount: number;
  previousPeriod: ReportPeriod;
  /** One point for each date of the period. */
  series: CountPoint[];
  slots: SlotTotals;
};
export type MemberAttendance = {
  /** At any branch. */
  checkInCount: number;
  member: Member;
};
export type MemberAttendancePage = {
  items: MemberAttendance[];
  nextCursor: string | null;
};
export type MemberMovement = {
  /** Memberships that ended and were not. */
  lapsedCount: number;
  /** Members added, other than by an import. */
  newCount: number;
  /** `retainedCount` as a percentage of `retainedCount + lapsedCount`. */
  renewalPercentage: number | null;
  /** Memberships sold to a member who had had one before. */
  renewedCount: number;
  /** Memberships that ended and were followed by another within 30 days. */
  retainedCount: number;
};
export type MemberReport = MemberMovement & {
  previous: MemberMovement;
  previousPeriod: ReportPeriod;
  /** New members on each date of the period. */
  series: CountPoint[];
};
export type PlanRevenue = {
  planId: PlanId | null;
  planName: string | null;
  total: Money;
};
export type RevenuePoint = {
  date: string;
  total: Money;
};
export type RevenueReport = RevenueTotals & {
  /** Largest first, as is `byPlan`. */
  byMethod: MethodRevenue[];
  byPlan: PlanRevenue[];
  cancellationCredits: Money;
  debtorCount: number;
  discounts: Money;
  /** What members owe now, whatever the period. */
  outstanding: Money;
  previous: RevenueTotals;
  previousPeriod: ReportPeriod;
  saleCount: number;
  /** One point for each date of the period. */
  series: RevenuePoint[];
  /** Price minus discount of the memberships sold, paid for or not. */
  sold: Money;
  /** The tax that `total` includes. */
  tax: Money;
};
export type StaffPerformance = {
  active: boolean;
  addedMemberCount: number;
  name: string;
  previousRevenue: Money;
  /** The payments that the user collected, minus the refunds of any of their payments. */
  revenue: Money;
  role: Role;
  slots: SlotTotals;
  userId: UserId;
};
export type StaffReport = {
  /** By revenue, then by classes run, largest first. */
  items: StaffPerformance[];
  previousPeriod: ReportPeriod;
  previousTotal: Money;
  /** The sum of `revenue`, which equals the revenue report's total. */
  total: Money;
};
export type ExportKind =
  "revenue" | "accounting" | "attendance" | "members" | "dues" | "staff";
export type ExportSummary = {
  fileName: string;
  /** Without the header. */
  rowCount: number;
  total: Money | null;
};
export type TrainerName = {
  id: UserId;
  name: string;
};
export type ScheduleOptions = {
  branches: Branch[];
  /** Those who teach a slot from this week onwards. */
  trainers: TrainerName[];
};
export type SlotPage = {
  items: Slot[];
  nextCursor: string | null;
};
export type SlotChangeRequest = {
  capacity?: Capacity | null;
  trainerId?: UserId | null;
};
export type SlotCancellationRequest = {
  reason: Note;
};
export type RosterEntry = {
  bookingId: BookingId;
  memberId: MemberId;
  name: string;
  photoId: PhotoId | null;
  /** Other classes that the member attended up to the slot's date. */
  previousClassCount: number;
  sessionsLeft: number | null;
  state: BookingState;
};
export type Roster = {
  /** The members who hold a seat, by name. */
  booked: RosterEntry[];
  lateCancellations: RosterEntry[];
  markingEndsAt: string;
  markingStartsAt: string;
  slot: Slot;
  /** In the order of promotion. Empty once the slot has ended. */
  waitlist: RosterEntry[];
};
export type Mark = "booked" | "attended" | "no_show";
export type MarkRequest = {
  /** Bookings of the slot that no longer hold a seat are skipped. */
  bookingIds: BookingId[];
  state: Mark;
};
export type Trainer = {
  /** Those of the caller's branches to which the user is assigned. Empty for an admin. */
  branchIds: BranchId[];
  id: UserId;
  name: string;
  role: Role;
};
export type TrainerPage = {
  items: Trainer[];
  nextCursor: string | null;
};
export type UnmatchedPunch = {
  biometricId: string;
  branchId: BranchId;
  isIgnored: boolean;
  lastPunchedAt: string;
  punchCount: number;
};
export type UnmatchedPunchPage = {
  items: UnmatchedPunch[];
  nextCursor: string | null;
};
export type UnmatchedCounts = {
  ignoredCount: number;
  unmatchedCount: number;
};
export type IgnorePunchesRequest = {
  biometricId: BiometricId;
  branchId: BranchId;
  /** False returns the ID to the unmatched list. */
  isIgnored: boolean;
};
export type LinkPunchesRequest = {
  /** Replaces the member's current biometric ID. */
  biometricId: BiometricId;
  branchId: BranchId;
  /** A member of the same branch. */
  memberId: MemberId;
};
export type User = {
  active: boolean;
  /** Empty for an admin, who has every branch. */
  branchIds: BranchId[];
  email: string;
  id: UserId;
  /** Whether the user also has a member profile. */
  isMember: boolean;
  name: string;
  role: Role;
};
export type UserPage = {
  items: User[];
  nextCursor: string | null;
};
export type CreateUserRequest = {
  branchIds: BranchId[];
  email: Email;
  name: Name;
  role: Role;
};
export type UpdateUserRequest = {
  active?: boolean | null;
  branchIds?: BranchId[] | null;
  name?: Name | null;
  role?: Role | null;
};
export type VisitorPage = {
  items: Visitor[];
  nextCursor: string | null;
};
export const {
  useAddAdjustmentMutation,
  useLazyListAttendanceQuery,
  useRecordCheckInMutation,
  useRecordCheckOutMutation,
  useLazyGetAttendanceCountsQuery,
  useLazyListOpenAttendanceQuery,
  useOverrideAttendanceMutation,
  useUndoCheckInMutation,
  useLazyListAuditEntriesQuery,
  useRequestCodeMutation,
  useLazyGetSignInMethodsQuery,
  useStartPasskeySignInMutation,
  useVerifyPasskeyMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useSignOutEverywhereMutation,
  useSwitchGymMutation,
  useVerifyCodeMutation,
  useLazyGetBackupStatusQuery,
  useLazyListBatchesQuery,
  useCreateBatchMutation,
  useLazyGetBatchQuery,
  useUpdateBatchMutation,
  useEndBatchMutation,
  useLazyListBookingsQuery,
  useCreateBookingMutation,
  useLazyGetBookingWeekQuery,
  useCancelBookingMutation,
  useCreateBranchMutation,
  useUpdateBranchMutation,
  useLazyListDirectoryChangesQuery,
  useLazyListCashReconciliationsQuery,
  useCreateCashReconciliationMutation,
  useLazyPreviewCheckInTokenQuery,
  useLazyListClosuresQuery,
  useCreateClosureMutation,
  useLazyPreviewClosureQuery,
  useReopenClosureMutation,
  useLazyGetDailyRevenueQuery,
  useLazyGetDashboardQuery,
  useLazyListDeletedMembersQuery,
  useRecordPunchMutation,
  useLazyListDevicesQuery,
  useCreateDeviceMutation,
  useUpdateDeviceMutation,
  useRemoveDeviceMutation,
  useApproveDeviceAddressMutation,
  useLazyListFlaggedPunchesQuery,
  useRotateDeviceKeyMutation,
  useLazyListUnreadablePunchesQuery,
  useLazyListDuesQuery,
  useSendDueRemindersMutation,
  useLazyListExpiringMembersQuery,
  useCreateGymMutation,
  useLazyGetGymSettingsQuery,
  useUpdateGymSettingsMutation,
  useLazyCheckHealthQuery,
  useLazyGetMeQuery,
  useLazyGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
  useLazyGetTeachingSummaryQuery,
  useImportMembersMutation,
  useLazyListMembersQuery,
  useCreateMemberMutation,
  useLazyGetMemberTotalsQuery,
  useLazyGetMemberQuery,
  useUpdateMemberMutation,
  useDeleteMemberMutation,
  useLazyGetCheckInTokenQuery,
  useReissueCheckInTokenMutation,
  useEraseMemberMutation,
  useLazyListMembershipsQuery,
  useReplaceMemberPhotoMutation,
  useDeleteMemberPhotoMutation,
  useRestoreMemberMutation,
  useLazyGetStatementQuery,
  useSellMembershipMutation,
  useLazyQuoteMembershipQuery,
  useCancelMembershipMutation,
  useLazyPreviewCancellationQuery,
  useFreezeMembershipMutation,
  useLazyPreviewFreezeQuery,
  useChangePlanMutation,
  useLazyPreviewPlanChangeQuery,
  useUnfreezeMembershipMutation,
  useLazyPreviewUnfreezeQuery,
  useLazyListNotificationsQuery,
  useAcknowledgeNotificationsMutation,
  useMarkNotificationsReadMutation,
  useLazyGetNotificationSummaryQuery,
  useLazyListPasskeysQuery,
  useCreatePasskeyMutation,
  useStartPasskeyRegistrationMutation,
  useDeletePasskeyMutation,
  useLazyListPaymentsQuery,
  useRecordPaymentMutation,
  useLazyGetPaymentQuery,
  useConfirmPaymentMutation,
  useCorrectPaymentMutation,
  useLazyGetPaymentDetailsQuery,
  useFailPaymentMutation,
  useLazyGetReceiptQuery,
  useRefundPaymentMutation,
  useLazyGetPhotoQuery,
  useLazyListPlansQuery,
  useCreatePlanMutation,
  useUpdatePlanMutation,
  useSendReminderMutation,
  useLazyListAbsentMembersQuery,
  useLazyGetAttendanceReportQuery,
  useLazyListMemberAttendanceQuery,
  useLazyGetMemberReportQuery,
  useLazyGetRevenueReportQuery,
  useLazyGetStaffReportQuery,
  useLazyDownloadExportQuery,
  useLazyGetExportSummaryQuery,
  useLazyGetScheduleOptionsQuery,
  useLazyListSlotsQuery,
  useLazyGetSlotQuery,
  useUpdateSlotMutation,
  useCancelSlotMutation,
  useMarkRosterMutation,
  useLazyGetRosterQuery,
  useLazyListTrainersQuery,
  useLazyListUnmatchedPunchesQuery,
  useLazyGetUnmatchedCountsQuery,
  useIgnoreBiometricIdMutation,
  useLinkBiometricIdMutation,
  useLazyListUsersQuery,
  useCreateUserMutation,
  useUpdateUserMutation,
  useLazyListVisitorsQuery,
  useJoinWaitlistMutation,
} = injectedRtkApi;
