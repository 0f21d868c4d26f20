export { TransferScreen as default } from '@/components/transfer/TransferScreen';
