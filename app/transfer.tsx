export { TransferScreen as default } from '@/lib/transfer/transfer-screen';
