{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'kyc/review.css' %}">
{% endblock %}

{% block breadcrumbs %}
  <div class="breadcrumbs">
    <a href="{% url 'admin:index' %}">Home</a> &rsaquo;
    <a href="{% url 'admin:kyc_submission_changelist' %}">Review queue</a> &rsaquo;
    {{ submission.legal_name }}
  </div>
{% endblock %}

{% block content %}
  <div class="review">
    <div class="review-photos">
      {% for field_name, label in photo_labels.items %}
        {% url 'admin:kyc_photo' submission.id field_name as photo_url %}
        <figure>
          <a href="{{ photo_url }}"><img src="{{ photo_url }}" alt="{{ label }}"></a>
          <figcaption>{{ label }}</figcaption>
        </figure>
      {% endfor %}
    </div>

    <div class="module">
      <table>
        <caption>Stated by the user</caption>
        <tr><th scope="row">Legal name</th><td>{{ submission.legal_name }}</td></tr>
        <tr><th scope="row">Date of birth</th><td>{{ submission.date_of_birth|date:"j F Y" }}</td></tr>
        <tr><th scope="row">Country of residence</th><td>{{ country_name }}</td></tr>
        <tr><th scope="row">Email</th><td>{{ submission.user.email }}</td></tr>
        <tr><th scope="row">State</th><td>{{ submission.get_state_display }}</td></tr>
        {% for earlier in earlier_submissions %}
          <tr>
            <th scope="row">Rejected before</th>
            <td>
              <a href="{% url 'admin:kyc_submission_change' earlier.id %}">{{ earlier.created_at|date:"j F Y" }}</a>:
              {{ earlier.rejection_reason }}
            </td>
          </tr>
        {% endfor %}
      </table>
    </div>

    {% if form %}
      <form method="post" class="module review-decision">
        {% csrf_token %}
        <h2>Decision</h2>
        <label for="{{ form.reason.id_for_label }}">Reason. A rejection needs one, and the user reads it.</label>
        {{ form.reason.errors }}
        {{ form.reason }}
        <div>
          <button class="button review-approve" name="outcome" value="verified">Approve</button>
          <button class="button review-reject" name="outcome" value="rejected">Reject</button>
        </div>
      </form>
    {% endif %}

    <div class="module review-audit">
      <table>
        <caption>Audit trail</caption>
        <thead>
          <tr><th>Time (UTC)</th><th>Action</th><th>By</th><th>Detail</th></tr>
        </thead>
        {% for event in audit_events %}
          <tr>
            <td>{{ event.created_at|date:"j M Y, H:i:s" }}</td>
            <td>{{ event.get_action_display }}</td>
            <td>{{ event.actor|default:"Automated check" }}</td>
            <td>{{ event.detail }}</td>
          </tr>
        {% endfor %}
      </table>
    </div>
  </div>
{% endblock %}
