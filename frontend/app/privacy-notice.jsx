import { LegalDocument } from '../components/legal/LegalDocument';

export default function PrivacyNotice() {
  return <LegalDocument name="privacy" />;
}
