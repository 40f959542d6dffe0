export { PaywallScreen as default } from '@/lib/membership/paywall-screen';
