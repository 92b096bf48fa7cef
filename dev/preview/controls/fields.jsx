export function Panel({ title, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  )
}

export function CheckboxField({ label, isChecked, onChange }) {
  return (
    <label className="field">
      {label}
      <input type="checkbox" checked={isChecked} onChange={event => onChange(event.target.checked)} />
    </label>
  )
}

export function SelectField({ label, value, labelsByValue, onChange }) {
  return (
    <label className="field">
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  )
}

export function OutputField({ label, children }) {
  return (
    <label className="field">
      {label}
      <output>{children ?? 'None'}</output>
    </label>
  )
}

export function ButtonRow({ children }) {
  return <div className="buttons">{children}</div>
}
