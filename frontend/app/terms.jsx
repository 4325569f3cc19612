import { LegalDocument } from '../components/legal/LegalDocument';

export default function Terms() {
  return <LegalDocument name="terms" />;
}
