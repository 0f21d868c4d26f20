export { CaptureLink as default } from '@/components/capture/CaptureLink';
