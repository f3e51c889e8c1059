import { useGetSignInMethodsQuery } from '../../api';
import { useServices } from '../../services';

/** Whether this phone supports passkeys and the server is configured for its platform. */
export function usePasskeySupport(): boolean {
  const { platform } = useServices().passkeys;
  const { data } = useGetSignInMethodsQuery(undefined, {
    skip: platform === null,
  });
  return platform !== null && !!data?.passkeyPlatforms.includes(platform);
}
