import { LegalDocument } from '../components/legal/LegalDocument';

export default function SafetyGuide() {
  return <LegalDocument name="safety" />;
}
