import { useAction } from '../../components';
import { useServices } from '../../services/ServicesContext';

/** Returns the function that opens the privacy policy, or null in a build without its URL. */
const useOpenPrivacyPolicy = () => {
  const { browser, privacyPolicyUrl } = useServices();
  const [openPrivacyPolicy] = useAction(() => browser.openUrl(privacyPolicyUrl));
  return privacyPolicyUrl ? openPrivacyPolicy : null;
};

export default useOpenPrivacyPolicy;
