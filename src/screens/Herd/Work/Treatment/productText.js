import { describeDose } from '../../../../domain/herd/animalText';
import { joinDetails } from '../../../../utils/formatText';

/** "2 mL SC · 21-day meat withdrawal · lot 4471" */
export function describeProduct(product) {
  const { meatWithdrawalDays, milkWithdrawalDays, lotNumber } = product;
  return joinDetails([
    describeDose(product),
    meatWithdrawalDays > 0 ? `${meatWithdrawalDays}-day meat withdrawal` : 'no meat withdrawal',
    milkWithdrawalDays > 0 && `${milkWithdrawalDays}-day milk`,
    lotNumber && `lot ${lotNumber}`,
  ]);
}
