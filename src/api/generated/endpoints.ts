import { baseApi as api } from "../baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: "POST",
        body: queryArg.requestCodeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.verifyCodeRequest,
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
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    getE: build.query<GetEApiResponse, GetEApiArg>({
      query: () => ({ url: `/e` }),
    }),
    createGym: build.mutation<CreateGymApiResponse, CreateGymApiArg>({
      query: (queryArg) => ({
        url: `/gym`,
        method: "POST",
        body: queryArg.createGymRequest,
      }),
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/members`,
        params: {
          cursor: queryArg.cursor,
          search: queryArg.search,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  requestCodeRequest: RequestCodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 x */ Tokens;
export type VerifyCodeApiArg = {
  verifyCodeRequest: VerifyCodeRequest;
};
export type RefreshTokensApiResponse = /** status 200 x */ Tokens;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshRequest: RefreshRequest;
};
export type GetMeApiResponse = /** status 200 x */ Me;
export type GetMeApiArg = void;
export type GetEApiResponse = /** status 200 x */ ErrorCode;
export type GetEApiArg = void;
export type CreateGymApiResponse = /** status 200 x */ Gym;
export type CreateGymApiArg = {
  createGymRequest: CreateGymRequest;
};
export type ListMembersApiResponse = /** status 200 x */ MemberPage;
export type ListMembersApiArg = {
  cursor?: string;
  search?: string;
};
export type RequestCodeRequest = {
  email: string;
};
export type Tokens = {
  accessToken: string;
  refreshToken: string;
};
export type VerifyCodeRequest = {
  email: string;
  code: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type Gym = {
  id: string;
  name: string;
  currency: string;
  timezone: string;
  countryCode: string;
};
export type Me = {
  id: string;
  name: string;
  role: "admin" | "staff" | "trainer" | "member";
  gym: null | Gym;
  branches: {
    id: string;
    name: string;
  }[];
};
export type ErrorCode =
  | "unauthenticated"
  | "forbidden"
  | "not_found"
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
  | "gym_not_set_up"
  | "gym_already_set_up"
  | "user_already_exists"
  | "last_admin"
  | "plan_inactive"
  | "membership_overlap"
  | "no_active_plan"
  | "not_checked_in"
  | "class_full"
  | "weekly_limit_reached"
  | "already_booked";
export type CreateGymRequest = {
  name: string;
};
export type MemberPage = {
  items: {
    id: string;
  }[];
  nextCursor: string | null;
};
export const {
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useGetEQuery,
  useLazyGetEQuery,
  useCreateGymMutation,
  useListMembersQuery,
  useLazyListMembersQuery,
} = injectedRtkApi;
