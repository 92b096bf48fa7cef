const MONTHS_PER_YEAR = 12

/** Returns `{ monthlyPrice, savingPercent }` of the yearly plan, or null if it is not cheaper than paying monthly. */
export function getYearlySaving(plans, language) {
  const yearlyPlan = plans.find(plan => plan.id === 'yearly')
  const monthlyPlan = plans.find(plan => plan.id === 'monthly')
  if (!yearlyPlan || !monthlyPlan) return null

  const pricePerMonth = yearlyPlan.price / MONTHS_PER_YEAR
  // Rounded down, so that the saving is never overstated.
  const savingPercent = Math.floor(100 - (100 * pricePerMonth) / monthlyPlan.price)
  if (savingPercent <= 0) return null

  const currencyFormat = new Intl.NumberFormat(language, { style: 'currency', currency: yearlyPlan.currencyCode })
  return { monthlyPrice: currencyFormat.format(pricePerMonth), savingPercent }
}
