import { backOffice } from '@/data';
import { AuditScreen } from '@/features/team';

export default backOffice('audit.read', AuditScreen);
