export { EvidenceScreen as default } from '@/components/score/EvidenceScreen';
